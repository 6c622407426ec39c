import { fillField, pressControl } from '../../support/app';
import { createDataUri } from '../../support/testMedia';

export const PDF_TEXT = '%PDF-1.4\n%%EOF\n';

export async function addDocument(phone, values) {
    const defaults = { uri: createDataUri(PDF_TEXT), name: 'Report.pdf', mimeType: 'application/pdf' };
    phone.deviceState.setState({ pickedDocument: { ...defaults, sizeBytes: PDF_TEXT.length, ...values } });
    await pressControl('Add');
    await pressControl(/^Choose a document/);
}

export async function addNote({ title = '', text }) {
    await pressControl('Add');
    await pressControl(/^Write a note/);
    await fillField('Title', title);
    await fillField('Text', text);
    await pressControl('Save');
}
