import {createFileName} from '../../formats/fileName';
import {createHandoverReport} from '../../formats/handoverReport';
import {createI18n} from '../../i18n/createI18n';
import {createFormatters} from '../../i18n/formatters';
import {selectKnownDevices} from '../projects/knownDevicesSlice';
import {selectProject} from '../projects/projectsSlice';
import {selectDelayUnit, selectLanguage} from '../settings/settingsSlice';
import {toastShown} from '../toast/toastSlice';

/**
 * Hands the report of the saved project to the share sheet, and confirms with
 * a toast.
 *
 * @throws {import('../../domain/appError').AppError} `shareFailed`
 */
export const shareHandoverReport =
  projectId =>
  async (dispatch, getState, {share}) => {
    const state = getState();
    const projectData = selectProject(state, projectId);
    const language = selectLanguage(state);
    const {t} = createI18n(language);
    const delayUnit = selectDelayUnit(state);

    const isShared = await share.shareTextFile({
      fileName: createFileName(
        t('report.fileName', {name: projectData.project.name}),
        'html',
      ),
      mimeType: 'text/html',
      text: createHandoverReport({
        projectData,
        knownDevices: selectKnownDevices(state),
        createdAt: Date.now(),
        language,
        t,
        formatters: createFormatters({t, language, delayUnit}),
      }),
    });
    if (isShared) {
      dispatch(toastShown('report.shared'));
    }
  };
