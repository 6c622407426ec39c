import { View } from 'react-native';
import { colors } from '../constants/theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** Actions or a single choice. Each of `options` holds ListRow props and `isSelected`; falsy entries are skipped. */
export function MenuSheet({ title, options, onClose, children }) {
    return (
        <Sheet title={title} onClose={onClose}>
            {children}
            <View>
                {options.filter(Boolean).map(({ isSelected = false, onPress, ...rowProps }, index) => (
                    <ListRow
                        key={index}
                        aria-selected={isSelected}
                        trailing={isSelected && <Icon name="check" color={colors.primary} />}
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                        {...rowProps}
                    />
                ))}
            </View>
        </Sheet>
    );
}
