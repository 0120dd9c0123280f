import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { BILLING_MODES } from '../fakeBilling';
import type { DevServices } from '../services/createDevServices';
import { DevButton } from './DevButton';
import { DevSection } from './DevSection';
import { DevSheet } from './DevSheet';

const CLOCK_STEPS_DAYS = [-1, 1, 7, 30];

interface SectionProps {
  services: DevServices;
  remountApp: () => void;
}

export function DevMenu({
  services,
  remountApp,
  onClose,
}: SectionProps & { onClose: () => void }): ReactElement {
  return (
    <DevSheet title="Dev menu" onClose={onClose}>
      <ClockSection services={services} remountApp={remountApp} />
      <BillingSection billing={services.billing} />
    </DevSheet>
  );
}

function ClockSection({ services: { clock }, remountApp }: SectionProps): ReactElement {
  const { offsetDays } = useStore(clock.store);

  function setOffset(days: number): void {
    clock.store.setState({ offsetDays: days });
    remountApp();
  }

  return (
    <DevSection
      title="Move the clock by days"
      description={`Today is ${clock.getToday()} (${formatSignedNumber(offsetDays)}).`}
    >
      {CLOCK_STEPS_DAYS.map((stepDays) => (
        <DevButton
          key={stepDays}
          label={formatSignedNumber(stepDays)}
          onPress={() => setOffset(offsetDays + stepDays)}
        />
      ))}
      <DevButton label="Reset" isDisabled={offsetDays === 0} onPress={() => setOffset(0)} />
    </DevSection>
  );
}

function BillingSection({ billing }: Pick<DevServices, 'billing'>): ReactElement {
  const selectedMode = useStore(billing.store, ({ mode }) => mode);

  return (
    <DevSection title="Billing" description="The outcome of the next purchase.">
      {BILLING_MODES.map((mode) => (
        <DevButton
          key={mode}
          label={capitalize(mode)}
          isSelected={mode === selectedMode}
          onPress={() => billing.setMode(mode)}
        />
      ))}
    </DevSection>
  );
}

function formatSignedNumber(value: number): string {
  return value < 0 ? `−${-value}` : `+${value}`;
}
