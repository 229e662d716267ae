import {DAY_MS} from '../../domain/durations';
import {previewArea} from '../simulator/previewArea';
import {resetToFreshInstall} from '../simulator/seed';
import {MAX_FONT_SCALE} from '../simulator/simulatorState';
import {CheckboxField, EnumField, RangeField, SelectField} from './fields';
import PositionFields from './PositionFields';

const MINUTE_MS = 60 * 1000;

const CLOCK_OFFSETS_MS = {
  '1 day back': -DAY_MS,
  Now: 0,
  '2 minutes ahead': 2 * MINUTE_MS,
  '8 days ahead': 8 * DAY_MS,
  '29 days ahead': 29 * DAY_MS,
  '31 days ahead': 31 * DAY_MS,
  '400 days ahead': 400 * DAY_MS,
};

const LANGUAGE_TAGS = {
  'English (UK)': 'en-GB',
  'English (US)': 'en-US',
  Japanese: 'ja-JP',
  Spanish: 'es-ES',
  German: 'de-DE',
};

const FONT_SCALES = {
  Default: 1,
  '135%': 1.35,
  '200%': 2,
  Largest: MAX_FONT_SCALE,
};

const SimulatorPanel = () => (
  <>
    <h1>Simulator</h1>
    <p>
      {previewArea.name}. Drag the picture to look around; walk with W A S D or
      the arrow keys.
    </p>
    <div className="groups">
      <fieldset>
        <legend>Location</legend>
        <PositionFields />
        <RangeField
          label="Accuracy"
          name="accuracyM"
          min={1}
          max={100}
          unit=" m"
        />
        <CheckboxField label="GPS fix" name="hasFix" />
      </fieldset>
      <fieldset>
        <legend>Camera and sensors</legend>
        <RangeField
          label="Heading"
          name="headingDeg"
          min={0}
          max={360}
          unit="°"
        />
        <RangeField label="Pitch" name="pitchDeg" min={-90} max={90} unit="°" />
        <CheckboxField label="Wall detection" name="isWallDetectionOn" />
        <EnumField label="Tracking" name="tracking" />
        <EnumField label="Camera state" name="camera" />
      </fieldset>
      <fieldset>
        <legend>Services</legend>
        <EnumField label="Network" name="network" />
        <EnumField label="Geocoder" name="geocoder" />
        <EnumField label="Billing" name="billing" />
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        <EnumField label="Camera" name="cameraPermission" />
        <EnumField label="Location" name="locationPermission" />
        <EnumField label="Photo library" name="photoPermission" />
        <EnumField label="Prompt answer" name="promptAnswer" />
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <SelectField
          label="Clock"
          name="clockOffsetMs"
          options={CLOCK_OFFSETS_MS}
        />
        <SelectField
          label="Language"
          name="languageTag"
          options={LANGUAGE_TAGS}
        />
        <SelectField label="Text size" name="fontScale" options={FONT_SCALES} />
        <EnumField label="Storage" name="storage" />
        <CheckboxField label="App in background" name="isInBackground" />
      </fieldset>
      <footer>
        <button onClick={() => window.location.reload()}>Restart app</button>
        <button onClick={resetToFreshInstall}>Reset to fresh install</button>
      </footer>
    </div>
  </>
);

export default SimulatorPanel;
