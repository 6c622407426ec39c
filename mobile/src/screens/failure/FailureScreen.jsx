import { NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function FailureScreen({ onRetry }) {
    const { t } = useTranslation();
    return (
        <NavigationContainer>
            <Screen>
                <Header leading="none" title={t('common.appName')} />
                <ScrollView>
                    <EmptyState
                        icon="alert-triangle"
                        title={t('errors.crashTitle')}
                        message={t('errors.crashMessage')}
                        action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
                    />
                </ScrollView>
            </Screen>
        </NavigationContainer>
    );
}
