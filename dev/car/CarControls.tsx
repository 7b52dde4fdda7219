import { createContext, type ReactElement, useContext } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Button, Icon, IconButton, type IconName } from '../../src/components/ui';
import { messages } from '../../src/i18n';
import { touchTarget } from '../../src/theme';
import type { CarAction, CarButton, CarIcon, CarMapButton } from '../../src/types/car';

export const CAR_ICON_NAMES: Record<CarIcon, IconName> = {
  edit: 'pencil',
  error: 'alert-circle',
  follow: 'navigate',
  information: 'information-circle',
  location: 'locate',
  milestone: 'flag',
  offline: 'cloud-offline-outline',
  overview: 'expand',
  record: 'radio-button-on',
  search: 'search',
  success: 'checkmark-circle',
  themes: 'color-palette-outline',
  voiceOff: 'volume-mute',
  voiceOn: 'volume-high',
};

type DispatchAction = (action: CarAction) => void;

export const CarActionContext = createContext<DispatchAction | null>(null);

export function useDispatchAction(): DispatchAction {
  const dispatchAction = useContext(CarActionContext);
  if (dispatchAction === null) throw new Error('useDispatchAction requires a CarActionContext');
  return dispatchAction;
}

interface ActionButtonProps {
  button: CarButton;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({ button, style }: ActionButtonProps): ReactElement {
  const dispatchAction = useDispatchAction();
  const { action, icon, ...buttonProps } = button;

  return (
    <Button
      // A change of `action.type` remounts the button, which the double-tap filter relies on.
      key={action.type}
      {...buttonProps}
      size="large"
      icon={icon && CAR_ICON_NAMES[icon]}
      onPress={() => dispatchAction(action)}
      style={style}
    />
  );
}

export function MapButton({ icon, label, action }: CarMapButton): ReactElement {
  const dispatchAction = useDispatchAction();

  return (
    <IconButton
      icon={<Icon name={CAR_ICON_NAMES[icon]} size={26} />}
      label={label}
      isFloating
      onPress={() => dispatchAction(action)}
      style={styles.iconButton}
    />
  );
}

export function BackButton(): ReactElement {
  const dispatchAction = useDispatchAction();

  return (
    <IconButton
      icon={<Icon name="chevron-back" size={26} />}
      label={messages.common.back}
      onPress={() => dispatchAction({ type: 'goBack' })}
      style={styles.iconButton}
    />
  );
}

const styles = StyleSheet.create({
  iconButton: { width: touchTarget.driving, height: touchTarget.driving },
});
