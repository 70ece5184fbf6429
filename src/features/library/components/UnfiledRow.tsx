import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { Block } from '../../../components/ui/Block';
import { LinkRow } from '../../../components/ui/LinkRow';

interface Props {
  count: number;
  disabled?: boolean;
}

export function UnfiledRow({ count, disabled }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Block flush>
      <LinkRow
        icon={Inbox}
        label={t('common.unfiled')}
        value={t('common.itemCount', { count })}
        disabled={disabled}
        onPress={() => navigation.navigate('Record', { journeyId: null })}
      />
    </Block>
  );
}
