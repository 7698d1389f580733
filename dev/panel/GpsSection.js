import { Chip, ChipRow, Note, Section } from './controls';
import { groupItems } from './groupItems';
import { useServerList } from './useServerList';
import { useSimulatorValue } from './useSimulatorValue';

const LATITUDE_DEGREES_PER_KILOMETER = 0.009;
const LOW_ACCURACY_M = 500;

export function GpsSection({ simulator }) {
  const position = useSimulatorValue(simulator, 'position');
  const sites = groupItems(useServerList(simulator, '/dev/checkpoints'), 'site_name');
  const updatePosition = (changes) => simulator.setPosition({ ...position, ...changes });

  return (
    <Section title="GPS position">
      <Note>
        {position
          ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)} ± ${position.accuracy_m} m`
          : 'No fix'}
      </Note>
      <ChipRow>
        {sites.map(([siteName, [{ lat, lng }]]) => (
          <Chip
            key={siteName}
            label={siteName}
            isSelected={position?.lat === lat}
            onPress={() => simulator.setPosition({ lat, lng })}
          />
        ))}
      </ChipRow>
      {position ? (
        <ChipRow>
          <Chip
            label="1 km north"
            onPress={() => updatePosition({ lat: position.lat + LATITUDE_DEGREES_PER_KILOMETER })}
          />
          <Chip
            label="Low accuracy"
            isSelected={position.accuracy_m === LOW_ACCURACY_M}
            onPress={() => updatePosition({ accuracy_m: LOW_ACCURACY_M })}
          />
          <Chip
            label="Mock location"
            isSelected={position.mock_location}
            onPress={() => updatePosition({ mock_location: !position.mock_location })}
          />
          <Chip label="No fix" onPress={() => simulator.setPosition(null)} />
        </ChipRow>
      ) : null}
    </Section>
  );
}
