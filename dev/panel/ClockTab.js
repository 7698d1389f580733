import { useEffect, useState } from 'react';

import { Chip, ChipRow, Choice, Row, Section } from './controls';
import { useSimulatorValue } from './useSimulatorValue';

const MINUTE_MS = 60_000;
const STEP_MINUTES = { '+1 min': 1, '+5 min': 5, '+15 min': 15, '+1 h': 60, '+1 day': 24 * 60 };

export function ClockTab({ simulator }) {
  const clockSkewMs = useSimulatorValue(simulator, 'clockSkewMs');
  const [phoneTime, setPhoneTime] = useState(simulator.getTime);

  useEffect(() => {
    const intervalId = setInterval(() => setPhoneTime(simulator.getTime()), 250);
    return () => clearInterval(intervalId);
  }, [simulator]);

  async function advanceClock(minuteCount) {
    await simulator.setTime(simulator.getTime() - clockSkewMs + minuteCount * MINUTE_MS);
    await simulator.serverClient.post('/dev/jobs/run');
  }

  return (
    <>
      <Section title="Server clock">
        <Row
          title={new Date(phoneTime - clockSkewMs).toUTCString()}
          detail="Moving the clock also runs the server's jobs."
        />
        <ChipRow>
          {Object.entries(STEP_MINUTES).map(([label, minuteCount]) => (
            <Chip key={label} label={label} onPress={() => advanceClock(minuteCount)} />
          ))}
        </ChipRow>
      </Section>
      <Choice
        title="Phone clock"
        options={{ Correct: 0, '10 min slow': -10 * MINUTE_MS, '10 min fast': 10 * MINUTE_MS }}
        value={clockSkewMs}
        onChange={(value) => simulator.setState({ clockSkewMs: value })}
      />
    </>
  );
}
