import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of ListRows with dividers between them. */
export function RowGroup({ children }) {
    return (
        <Card style={styles.card}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: 2, paddingHorizontal: spacing.md },
});
