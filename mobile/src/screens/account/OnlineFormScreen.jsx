import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/form/FormContent';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ConnectionNotice } from './ConnectionNotice';

/** The frame of a form that needs a connection. `submit` comes from `useOnlineSubmit`. */
export function OnlineFormScreen({ title, subtitle, submit, submitLabel, children }) {
    const { t } = useTranslation();
    return (
        <Screen>
            <Header leading="close" title={title} subtitle={subtitle} />
            <FormContent>
                <ConnectionNotice />
                {children}
            </FormContent>
            <BottomBar>
                <Button
                    icon="check"
                    label={submitLabel ?? t('common.save')}
                    isBusy={submit.isPending}
                    onPress={submit.run}
                />
            </BottomBar>
        </Screen>
    );
}
