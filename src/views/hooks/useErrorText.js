import {useTranslation} from 'react-i18next';

/**
 * @param {import('../../domain/appError').SerializedError} error
 * @returns {{title: string, message: string}}
 */
export const useErrorText = ({code, params}) => {
  const {t} = useTranslation();
  const translatePart = part =>
    t([`errors.${code}.${part}`, `errors.unexpected.${part}`], {
      detail: code,
      // Selects `message_<statusName>` where a refusal has its own explanation.
      context: params?.statusName,
      // Project errors quote a validation message by its translation key.
      problem: params?.problemKey && t(params.problemKey, params),
      ...params,
    });

  return {title: translatePart('title'), message: translatePart('message')};
};
