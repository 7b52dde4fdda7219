import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsCompactLayout, useIsShortLayout } from '../../contexts/CompactLayoutContext';
import { spacing, toneColors } from '../../theme';
import type { Tone } from '../../types/tone';

export interface IconMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
}

/** Where the layout omits the icon, the title's color shows `tone`. */
export function IconMessage({ icon, tone, title, body }: IconMessageProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const hasIcon = !useIsShortLayout();
  const titleColor = tone && !hasIcon ? toneColors[tone].content : 'onSurface';

  return (
    <View style={styles.message} aria-live="polite">
      {hasIcon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text
          variant={isCompact ? 'body' : 'subtitle'}
          weight="semibold"
          color={titleColor}
          role="heading"
        >
          {title}
        </Text>
        {body !== undefined && (
          <Text variant={isCompact ? 'caption' : 'body'} color="onSurfaceVariant">
            {body}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
