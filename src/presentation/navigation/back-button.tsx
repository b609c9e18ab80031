import type { ReactElement } from 'react';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { commonText } from '@presentation/i18n/common-text';
import { useAppNavigation } from './use-app-navigation';

export function BackButton(): ReactElement {
  const navigation = useAppNavigation();
  return <IconButton variant="circle" icon="chevron-back" label={commonText.back} onPress={navigation.goBack} />;
}
