import { PDFiumLibrary } from '@hyzyla/pdfium';

const library = await PDFiumLibrary.init();

async function inspectPages(bytes, inspectPage) {
    const document = await library.loadDocument(bytes);
    try {
        return await Promise.all([...document.pages()].map(inspectPage));
    } finally {
        document.destroy();
    }
}

/** Returns the text of each page, with every run of white space as one space. */
export function readPageTexts(bytes) {
    return inspectPages(bytes, (page) => page.getText().replace(/\s+/g, ' '));
}

/** Returns the `{ width, height }` in pixels of each drawn image. */
export async function readImageSizes(bytes) {
    const imagesByPage = await inspectPages(bytes, (page) => {
        const images = [...page.objects()].filter(({ type }) => type === 'image');
        return Promise.all(images.map((image) => image.getImageDataRaw()));
    });
    return imagesByPage.flat().map(({ width, height }) => ({ width, height }));
}
