import { fireEvent, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

import { APPROXIMATE_MEASUREMENT, createSampleResults, SAMPLE_SERVER_URL } from '@/dev/scenarios/speed';

import { advanceTime, enterText, performAction, pressControl, renderApp } from '../support/app';
import { MINUTE_MS, SECOND_MS, setUpPhone, startSharing } from '../support/phone';

const HISTORY_ROW_LABEL = /, Download .*, Upload .*, Latency /;

function createPhone(setup = {}) {
  return setUpPhone({ settings: { speedTestUrl: SAMPLE_SERVER_URL }, ...setup });
}

async function openSpeedTab(setup) {
  const phone = createPhone(setup);
  await renderApp(phone, 'Speed');
  return phone;
}

async function runTest(phone) {
  await pressControl(phone, 'Start');
  await advanceTime(phone, MINUTE_MS);
}

describe('a test', () => {
  test('states its maximum data use beforehand', async () => {
    await openSpeedTab();

    expect(screen.getByText(/uses up to 60 MB/)).toBeOnTheScreen();
  });

  test('shows the live download rate before the upload is measured', async () => {
    const phone = await openSpeedTab();

    await pressControl(phone, 'Start');
    await advanceTime(phone, SECOND_MS);

    expect(screen.getByLabelText(/^Download 64\.\d Mbps$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Upload not measured')).toBeOnTheScreen();
  });

  test('shows its result and the data that it used', async () => {
    await runTest(await openSpeedTab());

    expect(screen.getByLabelText('Download 86.2 Mbps')).toBeOnTheScreen();
    expect(screen.getByLabelText('Upload 21.4 Mbps')).toBeOnTheScreen();
    expect(screen.getByLabelText('Latency 34 ms')).toBeOnTheScreen();
    expect(screen.getByText('This test used 18 MB of data.')).toBeOnTheScreen();
  });

  test('that did not converge is marked approximate', async () => {
    await runTest(await openSpeedTab({ state: { speedTestOutcome: APPROXIMATE_MEASUREMENT } }));

    expect(screen.getByText(/^Approximate/)).toBeOnTheScreen();
    expect(screen.getByText('Mobile data · 51 MB · approximate')).toBeOnTheScreen();
  });

  test('that is cancelled saves nothing', async () => {
    const phone = await openSpeedTab();
    await pressControl(phone, 'Start');

    await pressControl(phone, 'Cancel');
    await advanceTime(phone, MINUTE_MS);

    expect(screen.getByText(/^Test cancelled/)).toBeOnTheScreen();
    expect(screen.getByText('No tests yet')).toBeOnTheScreen();
  });

  test('that stopped in the background says why', async () => {
    const phone = await openSpeedTab();
    await pressControl(phone, 'Start');

    await performAction(phone, phone.leaveApp);
    await performAction(phone, phone.openApp);

    expect(screen.getByText(/stops when you leave Spotkeeper/)).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  test.each([
    [{ reason: 'timeout' }, /didn’t finish in 30 seconds/],
    [{ reason: 'stalled' }, /Data stopped moving/],
    [{ reason: 'unreachable' }, /Can’t reach the server/],
    [{ reason: 'unexpectedResponse' }, /may need you to sign in/],
    [{ reason: 'httpError', status: 403 }, /doesn’t allow tests .*\(error 403\)/],
    [{ reason: 'httpError', status: 404 }, /no speed test at this address \(error 404\)/],
    [{ reason: 'httpError', status: 429 }, /limits how often you can test \(error 429\)/],
    [{ reason: 'httpError', status: 503 }, /couldn’t run the test \(error 503\)/],
  ])('%j names its cause and saves nothing', async (speedTestOutcome, expectedText) => {
    await runTest(await openSpeedTab({ state: { speedTestOutcome } }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('No tests yet')).toBeOnTheScreen();
  });

  test('is cleared by a retry', async () => {
    const phone = await openSpeedTab({ state: { upstream: 'none' } });
    await pressControl(phone, 'Start');
    await performAction(phone, () => phone.updateState({ upstream: 'cellular' }));

    await pressControl(phone, 'Try again');

    expect(screen.queryByText('No internet connection')).toBeNull();
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  });

  test('of the server offers to change its address', async () => {
    const phone = await openSpeedTab({ state: { speedTestOutcome: { reason: 'unreachable' } } });
    await runTest(phone);

    await pressControl(phone, 'Change server');

    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(SAMPLE_SERVER_URL);
  });
});

describe('without a server', () => {
  async function openServerSheet() {
    const phone = await openSpeedTab({ settings: {} });
    await pressControl(phone, 'Start');
    return phone;
  }

  test('Start asks for the address once', async () => {
    const phone = await openServerSheet();

    await enterText(phone, 'Server address', ' Speed.Example.com/ ');
    await pressControl(phone, 'Save and start');
    await advanceTime(phone, MINUTE_MS);
    await runTest(phone);

    expect(screen.getAllByLabelText(HISTORY_ROW_LABEL)).toHaveLength(2);
  });

  test.each([
    ['', /^Enter the server’s address/],
    ['http://speed.example.com', /^Android refuses http:/],
    ['user:secret@speed.example.com', /^Remove the user name and password/],
    ['speed example', /^This isn’t a web address/],
  ])('the address "%s" is rejected with its cause', async (text, expectedText) => {
    const phone = await openServerSheet();

    await enterText(phone, 'Server address', text);
    await pressControl(phone, 'Save and start');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(phone.getRuntime().commands.getSpeedTestUrl()).toBeNull();
  });

  test('a typed address survives a dismissal that the owner takes back', async () => {
    const phone = await openServerSheet();
    await enterText(phone, 'Server address', 'speed.exa');

    await performAction(phone, () =>
      fireEvent.press(screen.getByLabelText('Close Speed test server', { includeHiddenElements: true })),
    );
    await pressControl(phone, 'Keep editing');

    expect(screen.getByLabelText('Server address')).toHaveDisplayValue('speed.exa');
  });
});

describe('near the data limit', () => {
  async function openConfirmation(mode) {
    const phone = createPhone({ mode, limits: { dataEnabled: true, dataMb: 50 } });
    await startSharing(phone);
    await renderApp(phone, 'Speed');
    await pressControl(phone, 'Start');
    return phone;
  }

  test.each([
    ['privileged', /the hotspot turns off/],
    ['manual', /you’ll be alerted/],
  ])('Start says what the limit does in %s mode', async (mode, expectedText) => {
    await openConfirmation(mode);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Test anyway', 19_000_000],
    ['Cancel', 0],
  ])('"%s" spends %d bytes', async (buttonName, expectedBytes) => {
    const phone = await openConfirmation('privileged');

    await pressControl(phone, buttonName);
    await advanceTime(phone, MINUTE_MS);

    expect(phone.counters.getTotalBytes()).toBe(expectedBytes);
  });
});

describe('the history', () => {
  test('lists the last 50 results, newest first', async () => {
    await runTest(await openSpeedTab({ records: { speedResults: createSampleResults(50) } }));

    const rows = screen.getAllByLabelText(HISTORY_ROW_LABEL);
    expect(rows).toHaveLength(50);
    expect(rows[0]).toHaveTextContent(/^Today, 09:30/);
    expect(rows[1]).toHaveTextContent(/^Today, 08:02/);
  });

  test('is charted oldest first', async () => {
    await openSpeedTab({ records: { speedResults: createSampleResults(3) } });

    fireEvent(screen.getByLabelText(/^Chart/), 'layout', { nativeEvent: { layout: { width: 330 } } });

    const { data } = screen.UNSAFE_getByType(LineChart).props;
    expect(data.map(({ value }) => value)).toEqual([72.8, 54.3, 91]);
  });

  test('has no chart for a single result', async () => {
    await openSpeedTab({ records: { speedResults: createSampleResults(1) } });

    expect(screen.queryByLabelText(/^Chart/)).toBeNull();
  });
});
