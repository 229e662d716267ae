import {useState} from 'react';
import * as v from 'valibot';
import {coordinatesSchema, type Coordinates} from '../../models/coordinates';
import {useObservable} from '../../utils/useObservable';
import {previewArea} from '../simulator/previewArea';
import {simulator, updateSimulator} from '../simulator/simulator';
import {formatIdentifier} from './fields';

const {poses} = previewArea;

const formatPosition = ({lat, lng}: Coordinates): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

const PositionFields = () => {
  const positionText = formatPosition(useObservable(simulator).position);
  const [isInvalid, setIsInvalid] = useState(false);
  const poseName = Object.keys(poses).find(
    name => formatPosition(poses[name].position) === positionText,
  );

  const submitPosition = (text: string) => {
    const numbers = text.match(/[^\s,;]+/g)?.map(Number) ?? [];
    const position = {lat: numbers[0], lng: numbers[1]};
    const isValid = numbers.length === 2 && v.is(coordinatesSchema, position);
    setIsInvalid(!isValid);
    if (isValid && text !== positionText) {
      updateSimulator({position});
    }
  };

  return (
    <>
      <label>
        Go to
        <select
          value={poseName ?? ''}
          onChange={({target}) => updateSimulator(poses[target.value])}>
          <option value="" disabled>
            Choose…
          </option>
          {Object.keys(poses).map(name => (
            <option key={name} value={name}>
              {formatIdentifier(name)}
            </option>
          ))}
        </select>
      </label>
      <label>
        Position
        <input
          key={positionText}
          type="text"
          defaultValue={positionText}
          onBlur={({target}) => submitPosition(target.value)}
          onKeyDown={({key, currentTarget}) =>
            key === 'Enter' && currentTarget.blur()
          }
        />
      </label>
      {isInvalid && (
        <p role="alert">Type latitude, longitude: 51.4626, -2.5626</p>
      )}
    </>
  );
};

export default PositionFields;
