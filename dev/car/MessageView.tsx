import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/ui';
import { radius, spacing } from '../../src/theme';

interface MessageViewProps {
  /** When undefined, the view is the head unit's launch screen. */
  text?: string;
}

export function MessageView({ text }: MessageViewProps): ReactElement {
  return (
    <View style={styles.view}>
      <Image source={require('../../assets/images/icon.png')} style={styles.appIcon} aria-hidden />
      {text !== undefined && (
        <Text variant="display" weight="semibold" align="center" role="heading" style={styles.text}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  appIcon: { width: 104, height: 104, borderRadius: radius.sheet },
  text: { maxWidth: 420 },
});
