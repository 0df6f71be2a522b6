import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its parent for a moment after it mounts. Gloves cause double taps, and
 * the second tap must not press what has just appeared under the finger.
 */
const DoubleTapShield = () => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  // React Native would create no native view for one that draws nothing.
  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
};

export default DoubleTapShield;
