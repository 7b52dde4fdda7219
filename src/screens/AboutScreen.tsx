import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { DocumentPage } from '../components/about/DocumentPage';
import { Card, IconMessage, Text } from '../components/ui';
import { messages } from '../i18n';
import { spacing } from '../theme';

export function AboutScreen(): ReactElement {
  const { about } = messages;
  const version = Constants.expoConfig?.version;

  return (
    <DocumentPage title={about.title}>
      <View style={styles.identity}>
        <Image source={require('../../assets/images/logo.png')} style={styles.logo} />
        <Text variant="display">{messages.common.appName}</Text>
        {version !== undefined && <Text color="onSurfaceVariant">{about.version(version)}</Text>}
      </View>
      <Text variant="subtitle" weight="regular" align="center">
        {about.story}
      </Text>
      <Card style={styles.features}>
        <IconMessage icon="speedometer-outline" {...about.features.recording} />
        <IconMessage icon="navigate-outline" {...about.features.navigation} />
        <IconMessage icon="lock-closed-outline" {...about.features.privacy} />
      </Card>
    </DocumentPage>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.xl },
  logo: { width: 88, height: 88, marginBottom: spacing.md },
  features: { gap: spacing.lg },
});
