import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler } from 'react-native';
import { Sheet } from '../../src/components/Sheet';
import { createI18n } from '../../src/i18n';

const i18n = createI18n(['en']);

function StackedSheets({ hasTopSheet, onClose }) {
    return (
        <I18nextProvider i18n={i18n}>
            <Sheet title="Lower" onClose={() => onClose('lower')}>
                {hasTopSheet && <Sheet title="Top" onClose={() => onClose('top')} />}
            </Sheet>
        </I18nextProvider>
    );
}

test('the back button closes only the top one of two sheets', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    render(<StackedSheets onClose={onClose} />);
    screen.rerender(<StackedSheets hasTopSheet onClose={onClose} />);

    const [, newestListener] = addListener.mock.lastCall;
    newestListener();

    expect(onClose.mock.calls).toEqual([['top']]);
});
