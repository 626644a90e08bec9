import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type FormEvent } from 'react';

import type { PickerRequest } from '../phone/phone-state';
import { Action } from './controls';
import { usePhoneState, usePreview } from './use-preview';

const INPUT_FORMATS = { time: 'HH:mm', date: 'yyyy-MM-dd' };

/** Stands in for Android's date and time dialogs. */
export function SystemPicker() {
  const { pickerRequest } = usePhoneState();
  return pickerRequest && <PickerDialog key={pickerRequest.mode} request={pickerRequest} />;
}

type PickerDialogProps = {
  request: PickerRequest;
};

function PickerDialog({ request: { mode, initialValue } }: PickerDialogProps) {
  const { phone } = usePreview();
  const [text, setText] = useState(format(initialValue, INPUT_FORMATS[mode]));

  function submitValue(event: FormEvent) {
    event.preventDefault();
    void phone.answerPicker(parse(text, INPUT_FORMATS[mode], initialValue));
  }

  return (
    <div className="simulator-scrim simulator-text">
      <form role="dialog" aria-label="System picker" className="simulator-picker" onSubmit={submitValue}>
        <label>
          Select {mode}
          <input
            type={mode}
            value={text}
            onChange={(event) => setText(event.target.value)}
            required
            autoFocus
          />
        </label>
        <div className="simulator-actions">
          <Action label="Dismiss" onClick={() => phone.answerPicker(null)} />
          <button type="submit" className="simulator-button">
            OK
          </button>
        </div>
      </form>
    </div>
  );
}
