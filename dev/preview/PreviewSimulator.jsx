import {useWindowDimensions} from 'react-native';

import SimulatorDrawer from '../panel/SimulatorDrawer';
import SimulatorPanel from '../panel/SimulatorPanel';

// Keep this equal to the breakpoint in preview.css.
const MIN_WIDE_WIDTH = 860;

const PreviewSimulator = ({site}) =>
  useWindowDimensions().width >= MIN_WIDE_WIDTH ? (
    <SimulatorPanel site={site} />
  ) : (
    <SimulatorDrawer site={site} />
  );

export default PreviewSimulator;
