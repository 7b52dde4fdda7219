import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon, type IconName, ListRow, Touchable } from '../ui';

interface LinkRowProps {
  icon: IconName;
  title: string;
  href: Href;
}

export function LinkRow({ icon, title, href }: LinkRowProps): ReactElement {
  return (
    <Touchable aria-label={title} onPress={() => router.navigate(href)}>
      <ListRow icon={icon} title={title}>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </ListRow>
    </Touchable>
  );
}
