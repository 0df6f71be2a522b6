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
      ...params,
    });

  return {title: translatePart('title'), message: translatePart('message')};
};
