export { useOpenedLink as useInviteLink } from './OpenedLinkContext';
