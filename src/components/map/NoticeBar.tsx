import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { messages } from '../../i18n';
import { fixedColors, spacing, toneColors } from '../../theme';
import { Card, FadeInView, IconButton, type NoticeProps, Text, Touchable } from '../ui';

interface NoticeBarProps extends NoticeProps {
  /** Hides `body`. A notice that cannot be dismissed then has a button that shows it. */
  isCollapsed: boolean;
}

/** The small form of a `Notice`. Its whole text is the touch target of `action`. */
export function NoticeBar({
  tone,
  title,
  body,
  action,
  dismissAction,
  isCollapsed,
}: NoticeBarProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const Content = action ? Touchable : View;

  return (
    <FadeInView>
      <Card variant="floating" role="alert" style={styles.bar}>
        <Content onPress={action?.onPress} style={styles.content}>
          <Text variant="overlay" color={tone ? toneColors[tone].content : 'onSurface'}>
            {title}
          </Text>
          {body !== undefined && (isExpanded || !isCollapsed) && (
            <Text variant="small" weight="regular" color="onSurfaceVariant">
              {body}
            </Text>
          )}
          {action && (
            <Text variant="overlay" weight="bold" color="primaryLabel">
              {action.label}
            </Text>
          )}
        </Content>
        {dismissAction && (
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            {...dismissAction}
            style={styles.button}
          />
        )}
        {!dismissAction && isCollapsed && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="onSurfaceVariant"
            label={isExpanded ? messages.map.hideDetails : messages.map.showDetails}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.button}
          />
        )}
      </Card>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: 0 },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  // The negative margin cancels the padding of `content`.
  button: { marginLeft: -spacing.md, borderWidth: 0, backgroundColor: fixedColors.transparent },
});
