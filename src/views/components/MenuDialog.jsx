import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/theme';
import Icon from './Icon';
import InfoDialog from './InfoDialog';
import ListRow from './ListRow';
import {DIALOG_DISMISS_MS} from './dialogContext';

/**
 * A list of actions or choices. It calls `onClose` first, and the item's
 * `onPress` once the dialog is gone, so that an item can open a share sheet.
 *
 * @param {{key?: string, icon: string, label: string, description?: string,
 *   isDestructive?: boolean, isDisabled?: boolean, onPress: Function}[]} props.items
 */
const MenuDialog = ({title, message, items, onClose}) => {
  const {t} = useTranslation();

  const handleItemPress = item => {
    onClose();
    setTimeout(() => item.onPress(), DIALOG_DISMISS_MS);
  };

  return (
    <InfoDialog
      title={title}
      message={message}
      closeLabel={t('actions.cancel')}
      onClose={onClose}>
      <View style={styles.items}>
        {items.map(item => {
          const tone = item.isDestructive ? 'fault' : 'action';
          return (
            <ListRow
              key={item.key ?? item.label}
              leading={
                <Icon
                  name={item.icon}
                  tone={item.isDisabled ? 'neutral' : tone}
                />
              }
              title={item.label}
              titleTone={item.isDestructive ? 'fault' : undefined}
              subtitle={item.description}
              isDisabled={item.isDisabled}
              onPress={() => handleItemPress(item)}
            />
          );
        })}
      </View>
    </InfoDialog>
  );
};

const styles = StyleSheet.create({
  items: {marginHorizontal: -spacing.lg},
});

export default MenuDialog;
