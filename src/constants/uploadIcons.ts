export const UPLOAD_ICONS = {
    queued: 'time-outline',
    uploading: 'cloud-upload-outline',
    failed: 'alert-circle-outline',
    pending: 'hourglass-outline',
    approved: 'checkmark-circle-outline',
    rejected: 'close-circle-outline',
    hidden: 'eye-off-outline',
} as const;
