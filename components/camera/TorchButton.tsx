import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';

export function TorchButton({ isOn, onChange }: { isOn: boolean; onChange(isOn: boolean): void }) {
  const { t } = useTranslation();
  return (
    <Touch
      role="switch"
      aria-checked={isOn}
      aria-label={t('receipts.camera.torch')}
      onPress={() => onChange(!isOn)}
      className={`size-11 items-center justify-center rounded-full ${isOn ? 'bg-white' : 'bg-toast'}`}
    >
      <Icon name={isOn ? 'flashlight' : 'flashlight-outline'} size={21} ink={isOn ? 'black' : 'white'} />
    </Touch>
  );
}
