import { splitFileName } from '../src/fileItems.js';

test.each([
    ['Prüfbericht Straße #3 100%.pdf', 'Prüfbericht Straße #3 100%', 'pdf'],
    ['План.PDF', 'План', 'PDF'],
    ['Survey 1.2.7z', 'Survey 1.2', '7z'],
    ['Plan v1.2', 'Plan v1.2', ''],
    ['Readme', 'Readme', ''],
    ['.profile', '.profile', ''],
])('splits %j into %j and %j', (name, stem, extension) => {
    expect(splitFileName(name)).toEqual({ stem, extension });
});
