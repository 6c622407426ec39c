// Apple's reason codes, as the manifests of React Native and the libraries give them.
const REASONS_BY_API_CATEGORY = {
    DiskSpace: ['85F4.1', 'E174.1'],
    FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
    SystemBootTime: ['35F9.1'],
    UserDefaults: ['CA92.1'],
};

const DATA_TYPES_LINKED_TO_USER = [
    'AudioData',
    'DeviceID',
    'EmailAddress',
    'EmailsOrTextMessages',
    'Name',
    'OtherUserContent',
    'PhotosorVideos',
    'PreciseLocation',
    'UserID',
];

function describeDataType(name, { isLinkedToUser }) {
    return {
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    };
}

const privacyManifests = {
    NSPrivacyTracking: false,
    NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
    })),
    NSPrivacyCollectedDataTypes: [
        ...DATA_TYPES_LINKED_TO_USER.map((name) => describeDataType(name, { isLinkedToUser: true })),
        describeDataType('CrashData', { isLinkedToUser: false }),
    ],
};

module.exports = { privacyManifests };
