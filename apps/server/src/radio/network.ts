/**
 * The network, in the format that STATIONS_FILE replaces. Frequencies are the FCC's of 2021 and city centres are
 * GeoNames'. Streams are from public playlists of 2026. No official roster was found: WMFE, WMNF and WGCU carried the
 * network's coverage of Hurricane Milton, WFIT, WLRN, WDNA and the parents of WJUF and WKWM are inferred, and the other
 * partners are named as members by the University of Florida or by the station.
 */
export const NETWORK_TABLE = `Call sign,MHz,City,Lat,Lon,Parent,Stream
WUWF,88.1,Pensacola,30.421,-87.217,,https://wuwf.streamguys1.com/WUWFFM.mp3
WKGC,90.7,Panama City,30.159,-85.660,,https://icecast.gulfcoast.edu:8443/wkgchd1.mp3
WFSU,88.9,Tallahassee,30.438,-84.281,,https://mp3stream.wfsu.org:8443/889hi
WJCT,89.9,Jacksonville,30.332,-81.656,,https://playerservices.streamtheworld.com/api/livestream-redirect/WJCTFM.mp3
WUFT,89.1,Gainesville,29.652,-82.325,,https://ais-sa1.streamon.fm/7647_48k.aac
WMFE,90.7,Orlando,28.538,-81.379,,https://wmfe-iad.streamguys1.com/wmfe
WFIT,89.5,Melbourne,28.084,-80.608,,https://streaming.wfit.org/wfit-fm
WQCS,88.9,Fort Pierce,27.447,-80.326,,https://22213.live.streamtheworld.com/WQCSFM.mp3
WUSF,89.7,Tampa,27.948,-82.458,,https://wusf.streamguys1.com/wusf-web https://streaming.wusf.fm/wusf
WMNF,88.5,Tampa,27.948,-82.458,,https://stream.wmnf.org/wmnf_high_quality
WGCU,90.1,Fort Myers,26.622,-81.841,,https://playerservices.streamtheworld.com/api/livestream-redirect/WGCUFM_SC
WLRN,91.3,Miami,25.774,-80.194,,https://stream.wlrn.mobi/WLRNFMAAC
WDNA,88.9,Miami,25.774,-80.194,,https://us9.streamingpulse.com/ssl/WDNA
WJUF,90.1,Inverness,28.836,-82.330,WUFT,
WKWM,91.5,Marathon,24.714,-81.090,WLRN,
WMKO,91.7,Marco Island,25.941,-81.718,WGCU,
WFSW,89.1,Panama City,30.159,-85.660,WFSU,
W274BT,102.7,Williston,29.387,-82.447,WUFT,
W221AY,92.1,Tavernier,25.012,-80.515,WKWM,
W263BO,100.5,Key West,24.555,-81.782,WLRN,
W206AS,89.1,Big Pine Key,24.670,-81.354,WLRN,
W227AD,93.3,Key Colony Beach,24.721,-81.019,WLRN,
W216BT,91.1,Port St. Joe,29.812,-85.303,WFSW,
W291AD,106.1,Marianna,30.774,-85.227,WFSU,
W244BM,96.7,Apalachicola,29.726,-84.986,WFSU,
W229AD,93.7,Tallahassee,30.438,-84.281,WFSU,
W246AX,97.1,Carrabelle,29.853,-84.664,WFSU,
W280DW,103.9,Tampa,27.948,-82.458,WUSF,
`;
