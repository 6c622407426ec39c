import { BackHandler, TextInput } from 'react-native';

// A browser has no back button of the Android kind.
BackHandler.addEventListener = () => ({ remove: () => {} });

// The bottom sheet calls this React Native method, which react-native-web has under its older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// A phone draws no focus ring inside a text box, and no permanent scroll bars. Its text boxes grow.
const style = document.createElement('style');
style.textContent =
    'input, textarea { outline: none } textarea { field-sizing: content } * { scrollbar-width: none } body { background: #DDE4EE } #root { position: relative; max-width: 480px; margin: auto }';
document.head.append(style);
