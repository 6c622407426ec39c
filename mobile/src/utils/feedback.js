import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function showToast(options) {
    Toast.show(options);
    AccessibilityInfo.announceForAccessibility(options.text1);
}

export function showSuccess(message) {
    notificationAsync(NotificationFeedbackType.Success);
    showToast({ type: 'success', text1: message, visibilityTime: 2000, onPress: Toast.hide });
}

export function showError(message, onPress = Toast.hide) {
    notificationAsync(NotificationFeedbackType.Error);
    showToast({ type: 'error', text1: message, visibilityTime: 6000, onPress });
}

export function playTapHaptic() {
    impactAsync(ImpactFeedbackStyle.Light);
}
