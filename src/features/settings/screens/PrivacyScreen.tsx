import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';

export function PrivacyScreen({ route }: { route: { name: string } }) {
  return (
    <ScreenFrame header={<TitleBar title={route.name} />}>{null}</ScreenFrame>
  );
}
