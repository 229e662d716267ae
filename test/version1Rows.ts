/**
 * Storage as version 1 of each format wrote it. Every later release must open
 * these rows: add a migration instead of editing them.
 */
export const VERSION_1_ROWS = {
  'bookmark/0b9d6c1e-3f55-4a0c-9a41-6f2d8e7b1c20':
    '{"version":1,"data":{"id":"0b9d6c1e-3f55-4a0c-9a41-6f2d8e7b1c20","createdAt":"2027-01-04T09:00:00.000Z","updatedAt":"2027-01-05T10:30:00.000Z","lat":35.6818,"lng":139.7708,"houseNumber":"5-3","houseName":"さくらビル","street":"さくら通り","fullAddress":"東京都中央区八重洲一丁目5-3","shortAddress":"八重洲一丁目5-3","romanizedAddress":"5-3, Yaesu 1-Chome, Chuo-ku, Tokyo","units":["101","102"],"isApproximate":true,"source":"survey","addressPointId":"survey/1","note":"暗証番号 4821\\n2nd floor"}}',
  'bookmark/5e0a7f42-91c3-4d6b-8b17-2c4f9a3d6e85':
    '{"version":1,"data":{"id":"5e0a7f42-91c3-4d6b-8b17-2c4f9a3d6e85","createdAt":"2027-01-03T09:00:00.000Z","updatedAt":"2027-01-03T09:00:00.000Z","lat":51.4728,"lng":-2.546,"houseNumber":"","fullAddress":"Orchard Lane, Bristol","source":"reverse","note":""}}',
  'memo/c7e2a940-68bd-4f13-a5d0-91b3e4f7c862':
    '{"version":1,"data":{"id":"c7e2a940-68bd-4f13-a5d0-91b3e4f7c862","createdAt":"2027-01-04T09:05:00.000Z","updatedAt":"2027-01-04T09:05:00.000Z","lat":51.4626,"lng":-2.5626,"text":"Gate code 12","distanceAhead":8,"headingDeg":50,"nearAddress":"17 Linden Street"}}',
  'offlineArea/8a41d3b7-2e09-4c58-b6f4-d07c5e1a9f33':
    '{"version":1,"data":{"id":"8a41d3b7-2e09-4c58-b6f4-d07c5e1a9f33","createdAt":"2027-01-04T08:00:00.000Z","updatedAt":"2027-01-04T08:00:00.000Z","name":"Linden Street","tileKeys":["16/32301/21805"]}}',
  settings:
    '{"version":1,"data":{"radiusM":150,"maxLabels":30,"eyeHeightM":1.65,"miniMapSize":"L","language":"ja","appearance":"dark","miniMapPos":{"x":0,"y":1}}}',
  entitlement:
    '{"version":1,"data":{"trialStart":"2026-11-01T08:00:00.000Z","subscription":"yearly","willRenew":true,"expiresAt":"2027-12-01T08:00:00.000Z","lastVerified":"2027-01-05T10:00:00.000Z"}}',
  session:
    '{"version":1,"data":{"arSecondsUsed":12.5,"lastActivity":{"deviceTimeMs":1799145000000,"monotonicTimeMs":1799145000000}}}',
  isWelcomeComplete: '{"version":1,"data":true}',
  'tileEntry/16/32301/21805':
    '{"version":1,"data":{"tileKey":"16/32301/21805","source":"overpass","fetchedAt":"2027-01-04T08:00:00.000Z","expiresAt":"2027-02-03T08:00:00.000Z","lastUsedAt":"2027-01-05T10:00:00.000Z","isComplete":true,"isProvisional":false,"pointCount":2,"byteCount":560,"rowCount":1}}',
  'tile/16/32301/21805/0':
    '{"version":1,"data":{"tileKey":"16/32301/21805","sources":["osm"],"outlines":[{"id":"way/1","rings":[[-25626000,514626000,1000,0,0,1000]]}],"streets":[{"id":"way/9","name":"Linden Street","kind":"road","path":[-25627000,514625000,3000,0]}],"pointGroups":[{"sharedFields":{"street":"Linden Street","source":"osm","fetchedAt":"2027-01-04T08:00:00.000Z","tileKey":"16/32301/21805"},"fullAddressParts":[""," Linden Street, Bristol"],"shortAddressParts":[""," Linden Street"],"ids":["way/1","node/2"],"houseNumbers":["17","19"],"positions":[-25626000,514626000,1000,0]}]}}',
  geocoderCache:
    '{"version":1,"data":[{"id":"reverse/1","lat":51.4728,"lng":-2.546,"houseNumber":"6","fullAddress":"6 Orchard Lane, Bristol","source":"reverse","fetchedAt":"2027-01-03T09:00:00.000Z","tileKey":"16/32304/21802"}]}',
};
