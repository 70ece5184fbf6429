import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';

export function SettingsScreen({ route }: { route: { name: string } }) {
  return (
    <ScreenFrame header={<TitleBar isTab title={route.name} />}>
      {null}
    </ScreenFrame>
  );
}
