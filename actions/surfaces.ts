export { askToNotify, keepMapSnapshot, refreshGlances as refreshSurfaces } from './glances';
