import { App } from '@chalkline/mobile/src/App';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createPhone } from './phone';
import { testComponents } from './testComponents';

configure({ asyncUtilTimeout: 30_000 });

// Sync updates the screens whenever the real server answers, which no act() call can enclose.
const printError = console.error;
console.error = (message, ...values) => /not wrapped in act/.test(message) || printError(message, ...values);

// The visible texts explain a timeout better than the whole element tree.
const WAIT_OPTIONS = {
    onTimeout(error) {
        const texts = screen
            .queryAllByText(/./)
            .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
        return new Error(`${error.message.split('\n')[0]}\nVisible texts: ${texts.join(' | ')}`);
    },
};

/** Mounts the whole app on a new phone, signed in as `user` if one is given. Returns the phone. */
export async function launchApp(user, { deviceState, ...options } = {}) {
    const phone = createPhone({ components: testComponents, ...options });
    phone.deviceState.setState({ ...deviceState });
    await phone.launch();
    if (user) {
        await phone.signIn(user);
    }
    render(<App runtime={phone.runtime} />);
    await screen.findAllByRole('heading');
    return phone;
}

export async function restartApp(phone) {
    phone.kill();
    screen.unmount();
    await phone.launch();
    render(<App runtime={phone.runtime} />);
    await screen.findAllByRole('heading');
}

// A screen that finishes loading replaces its controls, and an event on a replaced one is lost. So the query is
// repeated in the same tick as the event.
async function fireOnTopmost(getElements, fire) {
    await waitFor(getElements, WAIT_OPTIONS);
    await act(async () => fire(getElements().at(-1)));
}

/** Waits for the enabled control with this accessible `name`, and presses the topmost one. */
export function pressControl(name, role = 'button') {
    return fireOnTopmost(() => screen.getAllByRole(role, { name, disabled: false }), fireEvent.press);
}

export function fillField(label, text) {
    return fireOnTopmost(
        () => screen.getAllByLabelText(label),
        (input) => fireEvent.changeText(input, text),
    );
}

export async function expectText(text) {
    await waitFor(() => expect(screen.getAllByText(text).at(-1)).toBeOnTheScreen(), WAIT_OPTIONS);
}

export async function expectNoText(text) {
    await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0), WAIT_OPTIONS);
}

export async function openDeepLink(path) {
    const [, listener] = Linking.addEventListener.mock.calls.at(-1);
    await act(async () => listener({ url: `chalkline://${path}` }));
}

export async function openProject(name, section) {
    await pressControl('Projects', 'tab');
    await pressControl(name);
    await pressControl(section, 'tab');
}

/** Takes `count` photos with the open camera, and leaves it. */
export async function takePhotos(count) {
    for (let position = 1; position <= count; position++) {
        await pressControl('Take photo');
        await expectText(new RegExp(`^${position} of \\d+$`));
    }
    await pressControl('Next');
}
