import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { StatePanel } from '../../../../components/frame/StatePanel';
import { Button } from '../../../../components/ui/Button';

interface Props {
  reason: 'noKey' | 'noPins' | 'waiting';
  onShowList: () => void;
}

export function MapAbsent({ reason, onShowList }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatePanel
        icon={reason === 'noKey' ? MapIcon : MapPinOff}
        busy={reason === 'waiting'}
        title={t(`route.map.${reason}.title`)}
        message={t(`route.map.${reason}.message`)}
      >
        <Button label={t('route.map.showList')} onPress={onShowList} />
      </StatePanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
