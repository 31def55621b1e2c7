import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/Button';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton label="Back" glyph="chevron-left" onPress={() => navigation.goBack()} />;
}
