import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/form/FormContent';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';

const STEP_ICONS = { ask: 'phone', enter: 'key', choose: 'lock' };

export function ForgotPasswordScreen({ navigation, route }) {
    const { t } = useTranslation();
    return (
        <Screen>
            <Header title={t('auth.forgot.title')} overlap={LEAD_CARD_OVERLAP} />
            <FormContent overlapsHeader>
                <RowGroup>
                    {Object.entries(STEP_ICONS).map(([step, icon], index) => (
                        <ListRow
                            key={step}
                            icon={icon}
                            title={`${index + 1}. ${t(`auth.forgot.steps.${step}.title`)}`}
                            subtitle={t(`auth.forgot.steps.${step}.message`)}
                        />
                    ))}
                </RowGroup>
                <Banner tone="green" icon="shield" message={t('auth.forgot.workIsKept')} />
            </FormContent>
            <BottomBar>
                <Button
                    icon="key"
                    label={t('auth.activation.action')}
                    onPress={() => navigation.replace('Activation', route.params)}
                />
            </BottomBar>
        </Screen>
    );
}
