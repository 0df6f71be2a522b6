import PanelView from './PanelView';
import {usePanelSelection} from './usePanelSelection';

/** Controls the simulated locks and phone of `site`. Fills its parent. */
const SimulatorPanel = ({site}) => {
  const selection = usePanelSelection(site);

  return <PanelView site={site} selection={selection} />;
};

export default SimulatorPanel;
