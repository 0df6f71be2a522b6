import {createRoot} from 'react-dom/client';

import {SAMPLE_FIRMWARE_FILES} from '../samplePackages';
import {SAMPLE_PROJECT_FILES} from '../sampleProjects';
import FileChooser from './FileChooser';

const SAMPLE_FILES = {
  firmware: SAMPLE_FIRMWARE_FILES,
  project: SAMPLE_PROJECT_FILES,
};

/** @returns {Promise<File|null>} */
export const chooseFile = purpose =>
  new Promise(resolve => {
    const container = document.body.appendChild(
      document.createElement('aside'),
    );
    const root = createRoot(container);

    const handleChoose = file => {
      root.unmount();
      container.remove();
      resolve(file);
    };

    root.render(
      <FileChooser
        sampleFiles={SAMPLE_FILES[purpose]}
        onChoose={handleChoose}
      />,
    );
  });
