import type { Tone } from '@/components/ui/tone';
import { SYSTEM_ERROR_MESSAGES } from '@/controllers/text/labels';
import type { TetherKind, TetherState } from '@/domain/system';
import type { TetherRequest } from '@/store/tether-requests-store';

export type TetherAction = 'openSettings' | 'allowBluetooth' | 'enableBluetooth';

type TetherView = {
  status: string;
  statusTone: Tone;
  /** A switch shows a state, so there is none while the state is unknown. */
  control: 'switch' | 'disabledSwitch' | 'spinner' | 'none';
  message: string;
  isError?: boolean;
  action?: TetherAction;
};

const DESCRIPTIONS: Record<TetherKind, { off: string; on: string }> = {
  bluetooth: {
    off: 'Slower than Wi-Fi, but uses less battery.',
    on: 'Paired devices can use this phone’s internet.',
  },
  usb: {
    off: 'Fast, and charges your phone from the computer.',
    on: 'The connected computer can use this phone’s internet.',
  },
  ethernet: {
    off: 'For a router, TV or console with a network port.',
    on: 'The device on the cable can use this phone’s internet.',
  },
};

function describeRequirement({
  kind,
  unmetRequirement,
}: TetherState): Pick<TetherView, 'message' | 'action'> {
  if (unmetRequirement === 'bluetoothEnabled') {
    return { message: 'Bluetooth is off on this phone.', action: 'enableBluetooth' };
  }
  return {
    message:
      kind === 'usb' ? 'Connect a computer with a USB cable first.' : 'Plug in an Ethernet adapter first.',
  };
}

/** Everything that a card shows. The status is always the system's; a request only adds progress or an error. */
export function getTetherView(
  tether: TetherState,
  request: TetherRequest | null,
  canToggle: boolean,
): TetherView {
  const { kind, active, supported, unmetRequirement } = tether;
  // Without control, the screen has one button to the system page instead of one per card.
  const settingsAction = canToggle ? 'openSettings' : undefined;

  if (!active && (!supported || request?.failure === 'unsupported')) {
    const message = 'This phone doesn’t offer it to apps. Android’s hotspot settings may still have it.';
    return { status: 'Not supported', statusTone: 'muted', control: 'none', message, action: settingsAction };
  }
  if (unmetRequirement === 'bluetoothPermission') {
    const message = 'Spotkeeper needs the Bluetooth permission to see or change this.';
    return { status: 'Unknown', statusTone: 'warning', control: 'none', message, action: 'allowBluetooth' };
  }
  if (active === null) {
    const message = 'Android doesn’t tell Spotkeeper whether this is on.';
    return { status: 'Unknown', statusTone: 'warning', control: 'none', message, action: settingsAction };
  }

  const view: TetherView = {
    status: active ? 'On' : 'Off',
    statusTone: active ? 'success' : 'muted',
    control: canToggle ? 'switch' : 'none',
    message: DESCRIPTIONS[kind][active ? 'on' : 'off'],
  };
  if (request?.failure === null) {
    const status = request.on ? 'Turning on…' : 'Turning off…';
    return { ...view, status, statusTone: 'warning', control: 'spinner' };
  }
  if (!active && unmetRequirement !== null) {
    return { ...view, ...describeRequirement(tether), control: canToggle ? 'disabledSwitch' : 'none' };
  }
  if (request) {
    const message = `Couldn’t turn it ${request.on ? 'on' : 'off'}. ${SYSTEM_ERROR_MESSAGES[request.failure]}`;
    return { ...view, message, isError: true, action: settingsAction };
  }
  return view;
}
