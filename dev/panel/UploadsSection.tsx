import { useStore } from 'zustand';
import { uploadFaults } from '../standins/media';
import { PanelSection, PanelSwitch } from './parts';

export function UploadsSection() {
  const faults = useStore(uploadFaults);
  return (
    <PanelSection title="Receipt uploads">
      <PanelSwitch
        label="Fail the next attempt"
        on={faults.failNext}
        onChange={(failNext) => uploadFaults.setState({ failNext })}
      />
      <PanelSwitch
        label="Fail every attempt"
        on={faults.failAll}
        onChange={(failAll) => uploadFaults.setState({ failAll })}
      />
    </PanelSection>
  );
}
