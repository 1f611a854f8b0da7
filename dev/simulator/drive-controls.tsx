import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Control, ControlGroup } from './controls';
import type { Simulator } from './simulator';

const SKIP_SECONDS_BY_LABEL = {
  'Skip 10 s': 10,
  'Skip 30 s': 30,
  'Skip 1 min': 60,
  'Skip 5 min': 300,
};

interface DriveControlsProps {
  simulator: Simulator;
  onClose(): void;
}

export function DriveControls({ simulator, onClose }: DriveControlsProps): ReactNode {
  const { store, vehicle } = simulator;
  const sensorMode = useStore(store, (state) => state.sensorMode);

  function crashAndClose(): void {
    void simulator.crashVehicle();
    onClose();
  }

  return (
    <>
      <ControlGroup
        title="Car"
        detail={`Sensors: ${sensorMode}, GPS ${sensorMode === 'trip' ? 'on' : 'off'}`}
      >
        <Control label="Drive" onPress={simulator.startDriving} />
        <Control label="Drive at 40 km/h, no motion signal" onPress={() => vehicle.setMotion(40)} />
        <Control label="Stop" onPress={() => vehicle.setMotion(0, 'stationary')} />
      </ControlGroup>
      <ControlGroup title="Impacts" detail="The alert follows 10 s of stillness">
        <Control label="Crash" onPress={crashAndClose} />
        <Control label="Drop the phone" onPress={() => vehicle.applyShock('phoneDrop')} />
        <Control label="Hit a pothole" onPress={() => vehicle.applyShock('pothole')} />
      </ControlGroup>
      <ControlGroup title="Time">
        {Object.entries(SKIP_SECONDS_BY_LABEL).map(([label, seconds]) => (
          <Control key={label} label={label} onPress={() => simulator.skipTime(seconds)} />
        ))}
      </ControlGroup>
    </>
  );
}
