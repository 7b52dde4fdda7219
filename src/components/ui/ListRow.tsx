import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { spacing } from '../../theme';

interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Trailing controls. They wrap below the title when both do not fit on one line. */
  children?: ReactNode;
}

export function ListRow({ icon, title, subtitle, children }: ListRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        <IconTile icon={icon} />
        <View style={styles.texts}>
          <Text variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  leading: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 156,
    gap: spacing.md,
  },
  texts: { flex: 1 },
});
