import { capitalize } from 'es-toolkit';
import { useState, useTransition, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { BILLING_MODES } from '../fakeBilling';
import { loadProfileFixture, type ProfileFixtureName } from '../profileFixtures';
import type { DevServices } from '../services/createDevServices';
import { DevButton } from './DevButton';
import { DevSection } from './DevSection';
import { DevSheet } from './DevSheet';

const CLOCK_STEPS_DAYS = [-1, 1, 7, 30];
const PROFILE_FIXTURES: { name: ProfileFixtureName; label: string }[] = [
  { name: 'new', label: 'New learner' },
  { name: 'day7', label: 'Day 7' },
  { name: 'day30', label: 'Day 30' },
];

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
      <ProfileSection services={services} remountApp={remountApp} />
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

function ProfileSection({ services, remountApp }: SectionProps): ReactElement {
  const [isLoading, startLoading] = useTransition();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function loadFixture(name: ProfileFixtureName): Promise<void> {
    setErrorMessage(undefined);
    try {
      await loadProfileFixture(services, name);
      remountApp();
    } catch (error) {
      setErrorMessage(`Failed to load the fixture "${name}": ${String(error)}`);
    }
  }

  return (
    <DevSection
      title="Load a profile"
      description={isLoading ? 'Loading…' : 'Signs out and replaces the guest’s progress.'}
      errorMessage={errorMessage}
    >
      {PROFILE_FIXTURES.map(({ name, label }) => (
        <DevButton
          key={name}
          label={label}
          isDisabled={isLoading}
          onPress={() => startLoading(() => loadFixture(name))}
        />
      ))}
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
