import { createDefect, createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { fireEvent, screen } from '@testing-library/react-native';
import { expectNoText, expectText, fillField, launchApp, openProject, pressControl } from '../support/app';
import { server } from '../support/server';

const PDF_ROUTE = 'GET /exports/defects.pdf';

async function openDefectList() {
    const { lead, project } = await createSite(server);
    const defect = await createDefect(lead, project, { title: 'Tür & Zarge' });
    await createDefect(lead, project, { title: 'Paint stain' });
    const phone = await launchApp(lead);
    await openProject('Hall 3', 'Defects');
    return { phone, defect };
}

function waitForSharedFile(phone) {
    return waitUntil(() => phone.deviceState.getState().sharedItems[0]);
}

function interceptRoute(phone, interceptedRoute, handleRequest) {
    phone.network.interceptor = ({ route, config, send }) =>
        route === interceptedRoute ? handleRequest(config) : send();
}

function dropConnection() {
    throw new Error('The connection dropped');
}

test('shares the PDF report and keeps no file on the phone', async () => {
    const { phone } = await openDefectList();

    await pressControl('Share defect report');
    await pressControl('Share PDF');

    const { name, mimeType, bytes } = await waitForSharedFile(phone);
    expect({ name, mimeType }).toEqual({ name: 'Defect report Hall 3.pdf', mimeType: 'application/pdf' });
    expect(Buffer.from(bytes).toString('latin1')).toMatch(/^%PDF-.*%%EOF\n$/s);
    await expectNoText('Share defect report');
    expect([...phone.disk.keys()].filter((path) => path.endsWith('.pdf'))).toEqual([]);
});

test('shares only the filtered defects as CSV', async () => {
    const { phone } = await openDefectList();
    await fillField(/^Search/, 'Tür &');

    await pressControl('Share defect report');
    await expectText('1 of 2 defects, as filtered in the list');
    await pressControl('CSV table', 'radio');
    await pressControl('Share CSV');

    const { bytes } = await waitForSharedFile(phone);
    const [, ...rows] = Buffer.from(bytes).toString().trim().split('\r\n');
    expect(rows).toEqual([expect.stringContaining('1,Tür & Zarge,')]);
});

test('says that the export needs a connection', async () => {
    const { phone } = await openDefectList();
    phone.setOnline(false);

    await pressControl('Share defect report');

    await expectText('You are offline. Creating the file needs a connection.');
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('warns about a defect whose change is unsent', async () => {
    const { phone, defect } = await openDefectList();
    interceptRoute(phone, 'POST /outbox', dropConnection);
    await phone
        .getWorkspace()
        .saveWrites([{ op: 'update', collection: 'defects', docId: defect.id, payload: { trade: 'Joinery' } }]);

    await pressControl('Share defect report');

    await expectText(/^1 defect has unsent changes/);
    await expectText('Share anyway');
});

test('retries a failed download', async () => {
    const { phone } = await openDefectList();
    interceptRoute(phone, PDF_ROUTE, dropConnection);
    await pressControl('Share defect report');
    await pressControl('Share PDF');
    await expectText(/^The file was not shared/);

    phone.network.interceptor = null;
    await pressControl('Retry');

    expect((await waitForSharedFile(phone)).name).toBe('Defect report Hall 3.pdf');
});

test('aborts the download on Cancel', async () => {
    const { phone } = await openDefectList();
    let downloadSignal;
    interceptRoute(phone, PDF_ROUTE, ({ signal }) => {
        downloadSignal = signal;
        return new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
    });
    await pressControl('Share defect report');
    // pressControl would wait for the export to end.
    fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));
    await expectText('Creating the file …');
    await waitUntil(() => downloadSignal);

    await pressControl('Cancel');

    await expectText('Share PDF');
    expect(downloadSignal.aborted).toBe(true);
    expect(phone.deviceState.getState().sharedItems).toEqual([]);
});
