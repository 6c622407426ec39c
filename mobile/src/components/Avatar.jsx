import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, tones } from '../constants/theme';
import { AppText } from './AppText';

const AVATAR_TONES = ['blue', 'violet', 'teal', 'orange', 'green'];

function getInitials(displayName) {
    const words = displayName.trim().split(/\s+/);
    const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
    return outerWords
        .map((word) => [...word][0])
        .join('')
        .toUpperCase();
}

export function getUserTone({ displayName }) {
    const checksum = [...displayName].reduce((sum, character) => sum + character.codePointAt(0), 0);
    return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

function TextCircle({ text, tone, size, label, style }) {
    const fontSize = Math.round(size * 0.35);
    return (
        <View
            role="img"
            aria-label={label}
            style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].fill }, style]}
        >
            <AppText
                color={tones[tone].text}
                allowFontScaling={false}
                style={{ fontFamily: fonts.semibold, fontSize, lineHeight: fontSize * 1.5 }}
            >
                {text}
            </AppText>
        </View>
    );
}

export function Avatar({ user, size = 44, style }) {
    return (
        <TextCircle
            text={getInitials(user.displayName)}
            tone={getUserTone(user)}
            size={size}
            label={user.displayName}
            style={style}
        />
    );
}

export function AvatarStack({ users, maxCount = 2 }) {
    const overflowText = `+${users.length - maxCount}`;
    return (
        <View style={styles.stack}>
            {users.slice(0, maxCount).map((user) => (
                <Avatar key={user.id} user={user} size={31} style={styles.stacked} />
            ))}
            {users.length > maxCount && (
                <TextCircle text={overflowText} label={overflowText} tone="gray" size={31} style={styles.stacked} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    stack: { flexDirection: 'row', paddingLeft: 5 },
    stacked: { marginLeft: -5, borderWidth: 1.5, borderColor: colors.card },
});
