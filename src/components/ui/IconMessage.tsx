import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { spacing, type Tone } from '../../theme';

export interface IconMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
}

export function IconMessage({ icon, tone, title, body }: IconMessageProps): ReactElement {
  return (
    <View style={styles.message} aria-live="polite">
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{body}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
