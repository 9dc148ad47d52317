import {CameraView, PermissionStatus, useCameraPermissions, type BarcodeScanningResult} from 'expo-camera';
import {useEffect, useEffectEvent, useRef} from 'react';
import {StyleSheet} from 'react-native';
import type {CodeScannerProps} from '@/services';

// The camera reports a code on every frame. It counts again once it has been out of sight for this long.
const RESCAN_AFTER_MS = 1500;

export function CodeScanner({onCode, onDenied}: CodeScannerProps) {
  const [permission] = useCameraPermissions({request: true});
  const lastSeen = useRef(new Map<string, number>());
  const denied = permission?.status === PermissionStatus.DENIED;
  const reportDenied = useEffectEvent(onDenied);

  useEffect(() => {
    if (denied) {
      reportDenied();
    }
  }, [denied]);

  function onScanned({data}: BarcodeScanningResult) {
    const now = performance.now();
    const before = lastSeen.current.get(data) ?? -Infinity;
    lastSeen.current.set(data, now);
    if (now - before > RESCAN_AFTER_MS) {
      onCode(data);
    }
  }

  return permission?.granted ? (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{barcodeTypes: ['qr']}}
      onBarcodeScanned={onScanned}
    />
  ) : null;
}
