import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {unlinkLock} from '../../../redux/commissioning/linkThunks';
import ErrorDialog from '../../components/ErrorDialog';
import MenuDialog from '../../components/MenuDialog';

/**
 * The two ways to correct a link. It stays mounted to show an unlink error.
 *
 * @param {{icon: string, label: string, description: string}} props.unlinkItem
 * @param {Function} [props.onUnlinked]
 */
const LinkMenu = ({
  isOpen,
  title,
  message,
  unlinkItem,
  onChangeLink,
  onUnlinked,
  onClose,
}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [error, setError] = useState(null);

  const handleUnlink = async () => {
    const unlinkError = await dispatch(unlinkLock());
    setError(unlinkError);
    if (unlinkError === null) {
      onUnlinked?.();
    }
  };

  const items = [
    {
      icon: 'swap-horiz',
      label: t('linking.chooseOther'),
      onPress: onChangeLink,
    },
    {...unlinkItem, onPress: handleUnlink},
  ];

  return (
    <>
      {isOpen && (
        <MenuDialog
          title={title}
          message={message}
          items={items}
          onClose={onClose}
        />
      )}
      {error && <ErrorDialog error={error} onClose={() => setError(null)} />}
    </>
  );
};

export default LinkMenu;
