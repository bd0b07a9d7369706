import type { ColorSchemeName } from 'react-native';

const LIGHT_MAP_COLORS = {
  land: '#F3EBDC',
  street: '#FFFDF8',
  avenue: '#FFEECB',
  avenueEdge: '#F3D9A4',
  park: '#CCE7BA',
  tree: '#AED79B',
  trail: '#F4F2DE',
  water: '#B1DAEC',
  label: '#726455',
  accuracyFill: '#5A5C9E2E',
  accuracyEdge: '#5A5C9E55',
  areaFill: '#FFB44345',
  areaEdge: '#9A5400',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  land: '#231C13',
  street: '#352B1E',
  avenue: '#4C3B21',
  avenueEdge: '#5E4825',
  park: '#213722',
  tree: '#2D4B2E',
  trail: '#41503A',
  water: '#1C3645',
  label: '#B3A492',
  accuracyFill: '#B4B6F02E',
  accuracyEdge: '#B4B6F055',
  areaFill: '#FFB44333',
  areaEdge: '#FFC670',
};

export function getMapColors(colorScheme: ColorSchemeName): MapColors {
  return colorScheme === 'dark' ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
