/**
 * The landmark files are in Chinese only. These are model-labelled English names of the places
 * that visitors ask for most: what a local would type, the name to show, and any other names.
 */
export const SIGHT_NAMES = `
台北101; Taipei 101
國立故宮博物院; National Palace Museum; Gugong
中正紀念堂; Chiang Kai-shek Memorial Hall; CKS Memorial Hall; Liberty Square
國父紀念館; Sun Yat-sen Memorial Hall
艋舺龍山寺; Longshan Temple; Lungshan Temple
台北市行天宮; Xingtian Temple
台北市孔廟; Taipei Confucius Temple
西門町; Ximending
西門紅樓; The Red House; Ximen Red House
士林觀光夜市; Shilin Night Market
饒河街觀光夜市; Raohe Street Night Market
寧夏夜市; Ningxia Night Market
華西街觀光夜市; Huaxi Street Night Market; Snake Alley
臨江街; Linjiang Street Night Market; Tonghua Night Market
台北市象山; Elephant Mountain; Xiangshan Trail
台北市立動物園; Taipei Zoo
貓空纜車; Maokong Gondola
華山1914; Huashan 1914 Creative Park
松山文創園區; Songshan Cultural and Creative Park
台北市立美術館; Taipei Fine Arts Museum
國立台灣博物館; National Taiwan Museum
總統府; Presidential Office Building
圓山大飯店; The Grand Hotel
國民革命忠烈祠; Martyrs' Shrine
大安森林公園; Daan Forest Park
大稻埕碼頭; Dadaocheng Wharf
迪化街; Dihua Street
永康街區; Yongkang Street
台北小巨蛋; Taipei Arena
陽明山國家公園; Yangmingshan National Park
北投溫泉博物館; Beitou Hot Spring Museum
地熱谷; Beitou Thermal Valley
國立台灣大學; National Taiwan University; NTU
九份老街; Jiufen Old Street
十分老街; Shifen Old Street
十分瀑布; Shifen Waterfall
平溪老街; Pingxi Old Street
猴硐貓村; Houtong Cat Village
黃金博物館; Gold Museum; Jinguashi Gold Museum
野柳地質公園; Yehliu Geopark; Yeliu Geopark
淡水老街; Tamsui Old Street; Danshui Old Street
淡水漁人碼頭; Tamsui Fisherman's Wharf
紅毛城; Fort San Domingo
八里左岸; Bali Left Bank
烏來老街; Wulai Old Street
三峽老街; Sanxia Old Street
鶯歌陶瓷博物館; Yingge Ceramics Museum
林本源園邸; Lin Family Mansion and Garden
大溪老街; Daxi Old Street
逢甲觀光夜市; Fengjia Night Market; Feng Chia Night Market
台中國家歌劇院; National Taichung Theater
國立自然科學博物館; National Museum of Natural Science
彩虹村; Rainbow Village
高美濕地; Gaomei Wetlands
宮原眼科; Miyahara
鹿港老街; Lukang Old Street
清境農場; Cingjing Farm; Qingjing Farm
阿里山國家森林遊樂區; Alishan National Forest Recreation Area
安平古堡; Anping Fort; Fort Zeelandia
安平樹屋; Anping Tree House
赤崁樓; Chihkan Tower; Fort Provintia
台南孔廟; Tainan Confucius Temple
神農街; Shennong Street
奇美博物館; Chimei Museum
六合二路攤販; Liuhe Night Market
旗津老街; Cijin Old Street; Cijin Island; Qijin Island
佛陀紀念館; Fo Guang Shan Buddha Museum
衛武營國家藝術文化中心; Weiwuying Center for the Arts
羅東夜市; Luodong Night Market
礁溪溫泉公園; Jiaoxi Hot Springs Park
太魯閣國家公園; Taroko National Park; Taroko Gorge
七星潭; Qixingtan Beach; Chihsingtan Beach
東大門夜市; Dongdamen Night Market
三仙台; Sanxiantai
澎湖跨海大橋; Penghu Great Bridge
莒光樓; Juguang Tower
`;
