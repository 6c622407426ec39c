import { AppText } from './AppText';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';

export function ProgressCard({ fraction, label }) {
    return (
        <Card>
            <AppText variant="control">{label}</AppText>
            <ProgressBar fraction={fraction} label={label} />
        </Card>
    );
}
