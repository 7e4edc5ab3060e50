operators:
  100:
    name: 臺北客運 | Taipei Bus Co., Ltd.
    phone: 0800-003-307
    url: http://www.tpebus.com.tw
  200:
    name: 首都客運 | Capital Bus Co., Ltd.
    phone: 0800-000-866
    url: http://www.capital-bus.com.tw
  800:
    name: 大都會客運 | Metropolitan Bus Co., Ltd.
    phone: 0800-053-434
    url: http://www.mtcbus.com.tw
  900:
    name: 大有巴士 | Citiair Bus Co., Ltd.
    phone: 0800-088-626
    url: http://www.airbus.com.tw
  700:
    name: 欣欣客運 | Shin-Shin Bus Co., Ltd.
    phone: 0800-032-159
    url: http://www.shinbus.com.tw/
  5500:
    name: 中興巴士 | Zhongxing Bus
    phone: 0800-002-277
    url: http://www.csgroup-bus.com.tw
  400:
    name: 三重客運 | San Chung Bus Co., Ltd.
    phone: 0800-090-607
    url: http://www.sanchung-bus.com.tw

routes:
  - id: 16111
    name: 307
    from: 板橋 | Banqiao
    to: 撫遠街 | Fuyuan St.
    operators: [100, 200]
    headways: trunk
    patterns:
      - id: 157463
        direction: 0
        name: 307莒光往撫遠街 | 307
        stops: |
          臺北客運板橋前站(藝文)#194687 25.0239,121.4498 新月橋#194688 新月一街#221716
          板橋國中(435藝文特區)#15198 港尾#15199 港尾福德宮#15200 大庭新村#15201 社后#15202
          板橋戶政事務所#15203 25.0115,121.4553 北門街(黃石市場)#15204 捷運府中站(府中路)#15205
          25.0087,121.4597 25.0112,121.4619 25.0126,121.4603 萬坪公園#15206 25.0141,121.4616
          新北板橋公車站#15207 25.0135,121.4623 新北市政府(新府路)#153799
          深丘里(板橋放送所)#153800 25.0089,121.4649 民族區運路口#15208 電信訓練所#15209
          國泰街口#15210 環球購物中心#15211 板橋監理站#15212 積穗#15213 25.0059,121.48
          積穗派出所#199119 員山公園#15214 積穗國中#15215 員山派出所#15216
          中和高中(員山路)#15217 24.9951,121.481 連城路#15218 連城中正路口#15219
          連城錦和路口(暫時裁撤)#15220 台貿一村#15222 中和國稅局#15224
          連城景平路(暫時裁撤)#15226 捷運中和站#201702 華中橋#15228 果菜市場#15230
          萬大國小#15232 德昌街口#15234 西藏路口#15236 萬大路#15238 莒光派出所#15240
          25.0312,121.5042 大埔街#15242 聯合醫院和平院區#15244 捷運西門站#15246 中華路北站#15248
          25.0481,121.5102 臺北車站(忠孝)#15250 行政院#15252 25.044,121.5213 青島林森路口#15254
          25.0437,121.5231 北平林森路口#15256 華山公園(中山教會)#15258 林森北路一#15260
          25.0521,121.5255 南京吉林路口#15262 捷運松江南京站#15264 南京建國路口#15266
          南京龍江路口#15268 捷運南京復興站#15270 南京敦化路口(小巨蛋)#15272 南京寧安街口#15274
          南京三民路口#15276 南京公寓(捷運南京三民)#15278 南松山(南京)#15280 25.0511,121.5704
          南松山(塔悠)#15282 發電所(西松高中)#15284 新東里#15286 25.0592,121.5691 民生國中#15290
          新益里#15292 莊敬里#15288
      - id: 157462
        direction: 1
        name: 307莒光往板橋前站 | 307
        stops: |
          莊敬里#15294 25.0659,121.5655 新益里#15296 民生國中#15298 新東里#15299
          發電所(西松高中)#15300 南松山(塔悠)#15301 南松山(南京)#15302
          南京公寓(捷運南京三民)#15303 南京三民路口#15304 南京寧安街口#15305
          南京敦化路口(小巨蛋)#15306 捷運南京復興站#15307 南京龍江路口#15308 南京建國路口#15309
          捷運松江南京站#15310 南京吉林路口#15311 南京林森路口#15312 25.0523,121.5227
          中山市場#15313 行政院~2#15314 25.0458,121.5194 臺北車站(忠孝)#15315 25.0482,121.51
          中華路北站#15316 捷運西門站#15317 小南門#15318 聯合醫院和平院區#15319 大埔街#15320
          莒光派出所#15321 萬大路#15322 西藏路口#15323 德昌街口#15324 萬大國小#15325
          果菜市場#15326 華中橋#15327 捷運中和站#201703 25.0008,121.497
          連城景平路(暫時裁撤)#15328 中和國稅局#15329 台貿一村#15330
          連城錦和路口(暫時裁撤)#15331 連城中正路口#15332 連城路#15333 24.9952,121.4811
          中和高中(員山路)#15334 員山派出所#15335 積穗國中#15336 員山公園#15337 25.006,121.48
          積穗#15338 板橋監理站#15339 環球購物中心#15340 國泰街口#15382 電信訓練所#15383
          民族區運路口#15384 深丘里(板橋放送所)#153797 新北市政府(新府路)#153798
          新北板橋公車站#15385 25.0141,121.4617 萬坪公園#59444 25.0125,121.4602 25.0113,121.4617
          25.0088,121.4596 北門街(黃石市場)#15386 板橋戶政事務所#15387 社后#15388 大庭新村#15389
          港尾福德宮#15390 港尾#15391 板橋國中(435藝文特區)#15392 名來新城(中正路)#15394
          25.0274,121.4535 25.024,121.4497 臺北客運板橋前站(藝文)#194689

  - id: 10961
    name: 262
    from: 宏國德霖科技大學 | Hungkuo DeLin University of Technology
    to: 民生社區 | Mingsheng Community
    operators: [800]
    headways: regular
    alert:
      title: 忠孝東路施工，行車時間較長
      description: 忠孝東路二段封閉外側車道，尖峰時段約延誤 10 分鐘，各站照常停靠。
    patterns:
      - id: 109610
        direction: 0
        stops: |
          宏國德霖科技大學 清和里 檳榔科 清水派出所 清水 臺灣新北地方法院(青雲) 土城看守所
          廣福里 廣福國小 裕民路口(學府路) 新北高工(學府) 24.9824,121.4496 學士路口
          24.9801,121.4525 裕民路口(金城路) 中正國中 臺灣新北地方法院(金城) 清水國小 永豐路口
          平和里 變電所 駕訓中心 中和高中 連城路 24.9962,121.4855 中正路 平河里 中原里
          25.0048,121.4845 中山錦和路口 捷運橋和站 25.0034,121.4908 中和保養廠 家美工業區
          捷運中和站(中山路) 25.0023,121.4966 連城路口 中和區公所(景平路) 南華路口
          捷運景安站(景平路) 中和教會 24.9926,121.5118 智光商職 中興二村 中興新村 得和路口
          永和國小 福和里 大新街 正興里 25.0104,121.5146 捷運頂溪站 中正橋頭
          重慶南路三段(中正橋) 寧波重慶路口 中正二分局 25.035,121.5126 一女中(重慶)
          25.0388,121.5128 25.039,121.5112 博愛路 臺北郵局 25.0475,121.5116 臺北車站(忠孝)
          捷運善導寺站 華山文創園區 忠孝國小 臺北科技大學(忠孝) 正義郵局 懷生國中 頂好市場
          25.0414,121.5491 捷運忠孝敦化站 市民大道口 市立體育場 臺北小巨蛋 長庚醫院
          25.0577,121.5493 公教住宅 介壽國中 聯合二村 民生社區活動中心 新東街口 25.0593,121.569
          塔悠路 撫遠抽水站 塔悠疏散門
      - id: 161157
        direction: 1
        stops: |
          莊敬里 新益里 民生國中 新東街口 民生社區活動中心 聯合二村 介壽國中 公教住宅
          25.0578,121.5494 富錦街口 25.0622,121.5514 25.0625,121.5531 25.0632,121.5531 松山機場
          25.0632,121.5508 民生敦化路口 長春敦化路口 臺北小巨蛋 八德敦化路口 市民敦化路口
          25.0417,121.5488 頂好市場 捷運忠孝復興站 正義郵局 臺北科技大學(忠孝) 忠孝國小
          華山文創園區 捷運善導寺站 臺北車站(忠孝) 25.0482,121.51 中華路北站 捷運西門站
          25.0372,121.5067 小南門(和平院區) 捷運小南門站 中正二分局 寧波重慶路口
          重慶南路三段(中正橋) 捷運頂溪站 中興街口 25.0104,121.5145 豫溪街口(中正路) 大新街
          福和里 永和國小 得和路口 中興新村 中興二村 智光商職 南勢角(景平路) 中和教會
          捷運景安站(景平路) 南華路口 中和區公所(景平路) 連城路口 捷運中和站(中山路) 家美工業區
          中和保養廠 捷運橋和站 25.0053,121.4897 中山錦和路口 25.005,121.4842 中原里 平河里
          中正路~2 心中市 24.9963,121.4851 連城路 中和高中 24.9921,121.477 駕訓中心~2 變電所
          平和里 永豐路口 清水國小 臺灣新北地方法院(金城) 中正國中 裕民路口(金城路)
          24.9801,121.4525 學士路口 新北高工(學府) 裕民路口(學府路) 廣福國小 廣福里 土城看守所
          臺灣新北地方法院(青雲) 清水 清水派出所 檳榔科 清和里 宏國德霖科技大學

  - id: 10181
    name: 205
    from: 中華科技大學 | China University of Science and Tec.
    to: 東園 | Dongyuan
    operators: [100]
    headways: regular
    patterns:
      - id: 101810
        direction: 0
        stops: |
          中華科技大學(正門) 中華科技大學 軍人公墓 凌雲站 九如里二 凌雲五村 九如里一 胡適公園
          中研院 中研新村 圓拱橋 南港水廠 誠正國中 25.055,121.6167 南港展覽館 南港
          南港高工(南港路) 南港行政中心(南港車站) 台肥新村 南港路二段178巷口
          東明里/臺北流行音樂中心 土地公廟 玉成國小 西新里(新新公園) 南港路三段 松山磚廠 玉成里
          松山車站(八德) 松山農會 饒河街觀光夜市(八德) 八德基隆路口 新聚里 八德東寧路口
          臺北市區監理所 光復路口 美仁里 臺視 臺安醫院 長安復興路口 長安龍江路口 中山女高
          25.0483,121.5365 建國啤酒廠 25.0461,121.5364 臺北科技大學 華山文創園區 捷運善導寺站
          臺北車站(忠孝) 25.0482,121.5101 中華路北站 捷運西門站 小南門 聯合醫院和平院區 大埔街
          廈安里 南機場公寓 中華南海路口 國興路口 25.0249,121.509 青年公園(國興) 青年公園(青年)
          青年社區 中正新城 青年路 青年路派出所 光仁國小
      - id: 101810
        direction: 1
        stops: |
          萬大國小 德昌街口 西藏路口 萬大路 莒光路口 萬華車站 龍山寺(康定) 祖師廟(康定)
          祖師廟(貴陽) 貴陽街 25.0392,121.5075 捷運西門站 中華路北站 25.0481,121.5101
          臺北車站(忠孝) 捷運善導寺站 華山文創園區 25.0434,121.529 臺北科技大學 進安公園
          中影八德大樓 中崙 臺安醫院 臺視 美仁里 光復路口 臺北市區監理所 八德東寧路口 新聚里
          饒河街觀光夜市(八德) 松山農會 松山車站(八德) 玉成里 松山磚廠 南港路三段
          西新里(新新公園) 玉成國小 土地公廟 東明里/臺北流行音樂中心 南港路二段178巷口 台肥新村
          南港行政中心(南港車站) 南港高工(南港路) 南港 南港展覽館 誠正國中 南港水廠 圓拱橋
          中研新村 中研院 胡適公園 九如里一 凌雲五村 九如里二 凌雲站 25.0335,121.6126
          25.0345,121.6118 中華科技大學(正門) 中華科技大學 軍人公墓

  - id: 10912
    name: 212
    from: 舊莊 | Jiuzhuang
    to: 青年公園 | Youth Park
    operators: [900]
    headways: regular
    patterns:
      - id: 10912
        direction: 0
        stops: |
          舊莊二站 舊莊 舊莊國小 舊莊一站 中研院 中研新村 圓拱橋 南港水廠 誠正國中
          25.0552,121.6167 南港展覽館 南港 南港高工(南港路) 南港行政中心(南港車站) 台肥新村
          南港路二段178巷口 東明里/臺北流行音樂中心 土地公廟 25.0544,121.5947 南港高中
          25.0509,121.5956 捷運昆陽站 陸軍後勤指揮部 國華新村 聯合醫院忠孝院區 25.0454,121.5827
          捷運後山埤站(永吉) 永吉松山路口 國民住宅 25.0457,121.5704 松隆路口 松山高中(松隆)
          25.0435,121.5658 25.0412,121.5643 聯合報 捷運國父紀念館站(忠孝) 交通部觀光署
          阿波羅大廈 捷運忠孝敦化站~2 頂好市場 捷運忠孝復興站 正義郵局 臺北科技大學(忠孝)
          忠孝國小 華山文創園區 捷運善導寺站 臺北車站(忠孝) 25.0482,121.5099 中華路北站
          捷運西門站 小南門 聯合醫院和平院區 大埔街 廈安里 南機場公寓 中華南海路口
          青年公園(國興) 25.0241,121.5082 國興路口一 國興路口
      - id: 10912
        direction: 1
        stops: |
          中華南海路口 南機場公寓 廈安里 大埔街 聯合醫院和平院區 捷運西門站 中華路北站
          25.0481,121.5101 臺北車站(忠孝) 捷運善導寺站 華山文創園區 忠孝國小 臺北科技大學(忠孝)
          正義郵局 懷生國中 頂好市場 捷運忠孝敦化站~2 阿波羅大廈 交通部觀光署
          捷運國父紀念館站(忠孝) 聯合報 25.0411,121.5646 25.0433,121.5659 松山高中(松隆)
          松隆路口 興雅國小 國民住宅 永吉松山路口~2 捷運後山埤站(永吉) 聯合醫院忠孝院區~2
          國華新村 陸軍後勤指揮部 捷運昆陽站 25.0507,121.5958 南港高中 25.0544,121.5949 土地公廟
          東明里/臺北流行音樂中心 南港路二段178巷口 台肥新村 南港行政中心(南港車站)
          南港高工(南港路) 南港 南港展覽館 誠正國中 南港水廠 圓拱橋 中研新村 中研院 舊莊一站
          舊莊國小 舊莊 舊莊二站

  - id: 10726
    name: 18
    from: 萬華 | Wanhua
    to: 捷運麟光站 | MRT Linguang Sta.
    operators: [700]
    trips: { weekdays: 05:30-22:30/20, weekends: 06:00-22:00/30 }
    patterns:
      - id: 10726
        direction: 0
        stops: |
          華江站 人壽一村 北市大附中 華江派出所 龍山國小 萬華分局 桂林路 25.038,121.5038
          昆明活動中心 25.0415,121.5045 內江街 西門市場(漢中) 寶慶路 25.0413,121.5114 博愛路
          臺北郵局 25.0475,121.5115 臺北車站(忠孝) 25.0456,121.5194 臺大醫院
          捷運中正紀念堂站(中山) 25.0351,121.5165 捷運中正紀念堂站(勞保局) 25.0329,121.5179
          25.0317,121.5137 25.0296,121.5143 自來水西分處(寧波) 25.0307,121.5175
          聯合醫院婦幼院區一 南昌家具街 捷運古亭站(和平) 師大 師大綜合大樓 溫州街口 大安森林公園
          龍門國中(和平) 復興南路口 國立臺北教育大學 臥龍街 和平安和路口 捷運六張犁站(和平)
          富陽街口 黎忠市場 捷運麟光站
      - id: 10726
        direction: 1
        stops: |
          黎忠市場 富陽街口 捷運六張犁站(和平) 25.0244,121.5525 和平安和路口 臥龍街
          國立臺北教育大學 復興南路口 國北教大實小 龍門國中(和平) 大安森林公園 溫州街口
          師大綜合大樓 師大 捷運古亭站(和平) 羅斯福潮州街口 捷運中正紀念堂站(羅斯福)
          25.0352,121.5153 一女中(公園) 捷運台大醫院站 25.0433,121.5167 25.0435,121.5151
          博物館(館前) 25.0459,121.5151 臺北車站(開封) 重慶南路一段 25.0425,121.5132
          二二八和平公園 衡陽路 西門市場(成都) 25.0426,121.5059 西寧南路 25.0376,121.5064
          桂林昆明街口 桂林路 萬華分局 25.0384,121.497 龍山國小 華江派出所 25.033,121.4921
          力霸社區 華江站

  - id: 11211
    name: 小18 | S18
    from: 捷運劍潭站 | MRT Jiantan Sta.
    to: 聖人瀑布 | ShengrenWaterfall
    operators: [200]
    trips: { daily: 05:40-22:20/40 }
    patterns:
      - id: 112110
        direction: 0
        stops: |
          捷運劍潭站(北藝中心) 陽明戲院 小北街 士林區農會 25.0949,121.5247 捷運士林站(中正)
          福林國小 士林官邸(中正) 泰北中學 25.0992,121.5365 雙溪公園 梅林新村 東吳大學(錢穆故居)
          25.097,121.5443 外雙溪(至善) 故宮博物院 衛理女中(原住民文化主題公園) 25.103,121.5535
          至善國中 雙溪別墅 劍南橋 大經橋 外雙溪橋 25.1125,121.5594 內雙溪橋 嶺腳 沙崙一 沙崙
          雙溪淨水場 至善路三段 碧溪橋 礁坑 礁坑橋(普宜苑) 溪山國小 大豐 楓林橋 溪山派出所 簡厝
          妙法寺 聖人橋 聖人瀑布 25.1286,121.5866 平頂古圳步道口
      - id: 112110
        direction: 1
        stops: |
          聖人瀑布 聖人橋 妙法寺 簡厝 溪山派出所 楓林橋 大豐 溪山國小 礁坑橋(普宜苑) 礁坑 碧溪橋
          至善路三段 雙溪淨水場 沙崙 沙崙一 嶺腳 內雙溪橋 25.1126,121.5597 外雙溪橋 大經橋
          劍南橋 雙溪別墅 至善國中 25.1031,121.5535 衛理女中(原住民文化主題公園) 故宮博物院
          故宮路口 中影文化城 東吳大學(錢穆故居) 梅林新村 雙溪公園 25.0993,121.5365 泰北中學
          士林官邸(中正) 福林國小 捷運士林站(中正) 25.095,121.5246 士林國小 小北街
          捷運劍潭站(中山)

  - id: 15708
    name: 信義幹線 | Xinyi Metro Bus
    from: 捷運昆陽站 | MRT Kunyang Sta.
    to: 臺北車站 | Taipei Main Sta.
    operators: [200]
    headways: trunk
    patterns:
      - id: 102330
        direction: 0
        stops: |
          威剛科技總部大樓 25.0604,121.597 長壽抽水站 25.0629,121.5958 石潭公園 25.0604,121.5914
          南港分局(向陽) 南港高中 25.0509,121.5955 捷運昆陽站 陸軍後勤指揮部 國華新村
          聯合醫院忠孝院區 合心廣場 25.0442,121.5819 協和祐德高中 玉成公園(中坡)
          捷運廣慈/奉天宮站(福德) 信義行政中心(松友新村) 松山商職(福德) 國業里 國稅局宿舍
          捷運象山站 信義松仁路口(信義) 捷運台北101/世貿站(信義) 信義光復路口 信義通化街口
          捷運信義安和站(信義) 信義敦化路口 信義大安路口 捷運大安站(信義) 師大附中 信義建國路口
          捷運大安森林公園站 信義新生路口 信義永康街口 捷運東門站 信義杭州路口 中正紀念堂
          25.0398,121.5157 捷運台大醫院站
      - id: 102330
        direction: 1
        stops: |
          臺北車站(青島) 25.0445,121.5191 臺大醫院 25.0389,121.5172 中正紀念堂 信義杭州路口
          捷運東門站 信義永康街口(捷運東門站) 信義新生路口 捷運大安森林公園站 信義建國路口
          捷運大安站(信義) 信義大安路口 信義敦化路口 捷運信義安和站(信義)~2 信義通化街口
          信義光復路口 捷運台北101/世貿站(信義) 信義松仁路口(信義) 捷運象山站 25.0327,121.5728
          國稅局宿舍 松山商職(信義) 松山商職(福德) 信義行政中心(松友新村)
          捷運廣慈/奉天宮站(福德) 中行里 玉成公園(中坡) 協和祐德高中 捷運後山埤站(忠孝)
          聯合醫院忠孝院區~2 國華新村 陸軍後勤指揮部 捷運昆陽站 25.0508,121.5957 南港高中
          南港分局(向陽) 25.0605,121.5914 石潭公園 潭美綠地 25.0624,121.5963 長壽抽水站
          25.0604,121.597 威剛科技總部大樓

  - id: 10832
    name: 22
    from: 松德站 | Songde Stop
    to: 衡陽路 | Hengyang Rd.
    operators: [800]
    headways: regular
    patterns:
      - id: 10832
        direction: 0
        stops: |
          松德站 25.0336,121.5745 25.0329,121.5684 松平路口 信義國中(松仁) 松仁路 松仁路
          25.0239,121.5704 吳興國小(松仁) 信義國中(莊敬) 臺北醫學大學 景新里 世貿中心(莊敬)
          25.033,121.5614 信義光復路口 信義通化街口 捷運信義安和站(信義) 信義敦化路口
          信義大安路口 捷運大安站(信義) 師大附中 信義建國路口 捷運大安森林公園站 信義新生路口
          信義永康街口 捷運東門站 信義杭州路口 中正紀念堂 25.0387,121.5179 臺大醫院
          25.0457,121.5198 臺北車站(忠孝) 25.047,121.515 25.0482,121.5151 25.0482,121.5133
          臺北車站(重慶) 重慶南路一段 25.0424,121.5132 二二八和平公園
      - id: 10832
        direction: 1
        stops: |
          博愛路 臺北郵局 25.0475,121.5114 臺北車站(忠孝) 捷運善導寺站 25.0446,121.5233 開南中學
          仁愛林森路口 25.0371,121.5211 信義杭州路口 捷運東門站 信義永康街口(捷運東門站)
          信義新生路口 捷運大安森林公園站 信義建國路口 捷運大安站(信義) 信義大安路口
          信義敦化路口 捷運信義安和站(信義)~2 信義通化街口 信義光復路口 25.033,121.5611
          世貿中心(莊敬) 景新里 臺北醫學大學 信義國中(莊敬) 吳興國小(莊敬) 松仁路 松仁路
          25.0239,121.5704 吳興國小(松仁) 信義國中(松仁) 松平路口 25.0327,121.5683 捷運象山站
          25.0333,121.5745 松德站

  - id: 10883
    name: 市民小巴7 | M7
    from: 麟光新村 | Linguang New Village
    to: 捷運市政府站 | MRT Taipei City Hall Sta.
    operators: [800]
    patterns:
      - id: 108820
        direction: 0
        trips: { daily: 06:00-22:00/20 }
        stops: |
          麟光站 黎忠市場 富陽街口 25.0225,121.5548 信安街 黎順里 景勤2號公園(67巷) 克勤新村
          25.0263,121.5576 25.0271,121.5583 25.027,121.5612 25.0265,121.5616 25.0252,121.56
          黎雙公園 玄覺寺 綠光101 廣安宮 25.0239,121.5628 松山寺 吳興街派出所 25.0277,121.5632
          災害應變中心 世貿新城 101國際購物中心 市政府(松智) 25.0392,121.5656 25.0395,121.5637
          捷運市政府站
      - id: 108820
        direction: 1
        trips: { daily: 06:00-22:00/20 }
        stops: |
          消防局(松仁) 25.0392,121.5654 市政府(松智) 101國際購物中心 世貿新城 災害應變中心
          25.0277,121.5631 臺北醫學大學附設醫院 25.0256,121.5625 松山寺 廣安宮 25.0225,121.5622
          玄覺寺 黎雙公園 克勤新村 25.0259,121.5609 景勤2號公園(67巷) 嘉興里 25.0259,121.5609
          25.0265,121.5616 25.0271,121.5584 黎順里 信安街 25.0224,121.5545 富陽街口 黎忠市場
          捷運麟光站 麟光站
      - id: 157762
        direction: 0
        name: 市民小巴7經祖師廟 | M7(Zushi Temple)
        trips: { daily: 07:10-19:10/120 }
        stops: |
          清水祖師廟 黎安里 大我新舍 麟光站 黎忠市場 富陽街口 25.0225,121.5548 信安街 黎順里
          景勤2號公園(信安) 25.0258,121.5608 25.026,121.5576 25.0271,121.5583 六張犁社宅
          25.0265,121.5616 25.0252,121.56 黎雙公園 玄覺寺 綠光101 廣安宮 25.0239,121.5628 松山寺
          吳興街派出所 25.0277,121.5632 災害應變中心 世貿新城 101國際購物中心 市政府(松智)
          25.0392,121.5656 25.0395,121.5637 捷運市政府站
      - id: 157762
        direction: 1
        name: 市民小巴7經祖師廟 | M7(Zushi Temple)
        trips: { daily: 07:10-19:10/120 }
        stops: |
          消防局(松仁) 25.0392,121.5654 市政府(松智) 101國際購物中心 世貿新城 災害應變中心
          25.0277,121.5631 臺北醫學大學附設醫院 25.0256,121.5625 松山寺 廣安宮 25.0225,121.5622
          玄覺寺 黎雙公園 25.0252,121.56 25.0259,121.5609 25.0261,121.5575 25.0259,121.5609
          25.0265,121.5616 六張犁社宅 景勤2號公園(信安) 嘉興里 黎順里 信安街 25.0224,121.5545
          富陽街口 黎忠市場 捷運麟光站 麟光站 大我新舍 黎安里 清水祖師廟

  - id: 15551
    name: 紅30 | R30
    from: 故宮博物院 | National Palace Museum
    to: 捷運劍潭站 | MRT Jiantan Sta.
    operators: [5500]
    headways: regular
    patterns:
      - id: 15551
        direction: 0
        stops: |
          故宮博物院(正館) 25.1013,121.5475 故宮路口 中影文化城 東吳大學(錢穆故居) 梅林新村
          雙溪公園 25.0993,121.5364 泰北中學 士林官邸(中正) 福林國小 捷運士林站(中正) 士林國中
          25.0935,121.5201 天文科學館 國立科教館 25.0949,121.5166 士林高商 25.0926,121.5185
          陽明高中 25.0917,121.5161 士林監理站 25.096,121.5142 兒童新樂園 士林高商
          士林區行政中心(中正) 25.0932,121.52 士林區行政中心(基河) 公教住宅~2 士林市場(銘傳會館)
          捷運劍潭站(中山)
      - id: 15551
        direction: 1
        stops: |
          捷運劍潭站(北藝中心) 士林市場(銘傳會館) 公教住宅~2 25.0933,121.5202
          士林區行政中心(中正) 陽明高中 25.0916,121.5161 士林監理站 25.096,121.5142 兒童新樂園
          士林高商 士林區行政中心(中正) 士林國中 捷運士林站(中正) 福林國小 士林官邸(中正)
          泰北中學 25.0992,121.5365 雙溪公園 梅林新村 東吳大學(錢穆故居) 25.0971,121.5445
          外雙溪(至善) 25.1,121.55 25.1025,121.5501 故宮博物院(正館)

  - id: 15711
    name: 市民小巴9 | M9
    from: 大佳河濱公園 | Dajia Riverside Park
    to: 聯合醫院中興院區 | TCUH Zhongxin Branch
    operators: [400]
    trips: { weekends: 08:00-19:00/60 }
    patterns:
      - id: 158148
        direction: 0
        stops: |
          大佳河濱公園 八號水門 25.0738,121.533 新生公園(林安泰) 新生公園(松江) 25.0684,121.533
          新生公園 25.0684,121.5305 吉林路底 新福里 新壽公園 錦州街口 民生東路口 台北銀行
          吉林國小 長安國小(吉林) 25.0486,121.53 正守公園 長安林森路口 25.0492,121.5247
          華山公園(中山教會) 市民林森路口 臺北車站(鄭州)
      - id: 158148
        direction: 1
        stops: |
          聯合醫院中興院區(西寧) 25.052,121.5087 延平一站(長安) 當代藝術館 長安東路一段
          長安林森路口 正守公園 25.0484,121.53 長安國小(吉林)~2 南京東路口 吉林國小 民生東路口
          錦州街口 新壽公園 新福里 吉林路底 25.0684,121.5305 新生公園~2 新生民族路口
          25.0707,121.5281 林安泰古厝 25.0743,121.5313 25.0735,121.538 25.0737,121.533
          25.0714,121.53 25.0737,121.533 九號水門 大佳河濱公園

  - id: 15664
    name: 39夜 | 39Night
    from: 三重 | Sanchong
    to: 臺北車站 | Taipei Main Sta.
    operators: [200]
    trips: { daily: 22:30 23:00 23:30 23:50 }
    patterns:
      - id: 155808
        direction: 0
        stops: |
          家樂福 分子尾 碧華寺 慈福派出所 美美新村 徐匯中學 幸福市場 建和新村 捷運三和國中站
          25.0758,121.488 格致中學(自強路) 永德里 25.0716,121.4872 厚德國小 忠孝路口 介壽廣場
          龍門路口 三安里 長壽西街口 長元西街口 正義重新路口 25.0623,121.4978 天台廣場 大同路口
          25.0611,121.4925 中正南路 重安街口(中正南路) 臺北車站(忠孝)
      - id: 155808
        direction: 1
        stops: |
          捷運善導寺站 25.0447,121.5233 成功中學(林森) 立法院 25.0457,121.5198 臺北車站(忠孝)~2
          重安街口(中正南路) 中正南路 25.0609,121.4932 大同路口 25.0621,121.4979 正義重新路口
          長元西街口 長壽西街口 三安里 龍門路口 介壽廣場 忠孝路口 厚德國小 25.0717,121.4873
          永德里 格致中學(自強路) 25.0758,121.4881 三和國中 捷運三和國中站 建和新村 幸福市場
          徐匯中學 美美新村 25.0822,121.4875 碧華寺 慈化公園 25.086,121.4893 分子尾

places: |
  25.02256,121.45211 臺北客運板橋前站(藝文) Taipei Bus Banqiao Station (Art)
  25.02621,121.45232 新月橋 Xinyue Bridge
  25.02584,121.45381 新月一街 Xinyue 1st St.
  25.02317,121.45431 板橋國中(435藝文特區) Banqiao Jr. High School (435 Art Center)
  25.02072,121.45475 港尾 Gangwei
  25.01919,121.45549 港尾福德宮 Gangwei Fude Temple
  25.01734,121.45633 大庭新村 Dating New Village
  25.01510,121.45654 社后 Shehou
  25.01282,121.45624 板橋戶政事務所 Banqiao Household Registration Office
  25.01111,121.45684 北門街(黃石市場) Beimen St.(Huangshi Market)
  25.00904,121.45845 捷運府中站(府中路) MRT Fuzhong Station(Fuzhong Rd.)
  25.01341,121.46077 萬坪公園 Zhuifeng Square
  25.01277,121.46258 新北板橋公車站 NTPC Banqiao Bus Station
  25.01195,121.46446 新北市政府(新府路) New Taipei City Hall(Xinfu Rd.)
  25.00954,121.46527 深丘里(板橋放送所) Shenqiu Village(Banqiao Broadcasting Station)
  25.00852,121.46576 民族區運路口 Minzu & Quyun Intersection
  25.00764,121.46820 電信訓練所 Telecommunications Training Center
  25.00675,121.47063 國泰街口 Guotai St. Entrance
  25.00630,121.47326 環球購物中心 Global Mall
  25.00588,121.47587 板橋監理站 Banqiao Motor Vehicles Supervision Sta.
  25.00595,121.47895 積穗 Jisui
  25.00487,121.48028 積穗派出所 Jisui Police Station
  25.00371,121.48084 員山公園 Yuanshan Park
  25.00060,121.48126 積穗國中 Jisui Junior High School
  24.99799,121.48128 員山派出所 Yuanshan Police Station
  24.99621,121.48111 中和高中(員山路) Zhonghe High School(Yuanshan Rd.)
  24.99566,121.48286 連城路 Liancheng Rd.
  24.99621,121.48432 連城中正路口 Liancheng Zhongzheng Intersection
  24.99636,121.49029 連城錦和路口(暫時裁撤) Liancheng Jinhe Rd. Intersection
  24.99664,121.49229 台貿一村 Taimao Village 1
  24.99823,121.49502 中和國稅局 National Taxation Bureau Jhonghe Office
  24.99961,121.49629 連城景平路(暫時裁撤) Liancheng & Jingping Rd.
  25.00190,121.49674 捷運中和站 MRT Zhonghe Sta.
  25.00313,121.49663 華中橋 Huazhong Bridge
  25.01986,121.49759 果菜市場 Wholesale Fruit and Vegetable Market
  25.02329,121.49969 萬大國小 Wanda Elementary School
  25.02505,121.50037 德昌街口 Dechang St. Entrance
  25.02885,121.50049 西藏路口 Xizang Rd. Entrance
  25.03077,121.50055 萬大路 Wanda Rd.
  25.03127,121.50276 莒光派出所 Juguang Police Substation
  25.03237,121.50474 大埔街 Dapu St.
  25.03610,121.50656 聯合醫院和平院區 TCUH, Heping Branch
  25.04212,121.50828 捷運西門站 MRT Ximen Sta.
  25.04560,121.50926 中華路北站 Zhonghua Rd. N. Stop
  25.04654,121.51598 臺北車站(忠孝) Taipei Main Sta. (Zhongxiao)
  25.04483,121.52151 行政院 Executive Yuan
  25.04373,121.52228 青島林森路口 Qingdao & Linsen Intersection
  25.04676,121.52398 北平林森路口 Beiping and Linsen Intersection
  25.04813,121.52426 華山公園(中山教會) Huashan Park (Taipei Zhongshan Presbyterian Church)
  25.05059,121.52495 林森北路一 LinSen N. Rd. 1
  25.05206,121.53009 南京吉林路口 Nanjing & Jilin Intersection
  25.05205,121.53297 捷運松江南京站 MRT Songjiang Nanjing Sta.
  25.05201,121.53677 南京建國路口 Nanjing & Jianguo Intersection
  25.05195,121.54044 南京龍江路口 Nanjing & Longjiang Intersection
  25.05186,121.54401 捷運南京復興站 MRT Nanjing Fuxing Station
  25.05175,121.54894 南京敦化路口(小巨蛋) Nanjing & Dunhua Intersection (Taipei Arena)
  25.05163,121.55511 南京寧安街口 Nanjing & Ningan Intersection
  25.05153,121.56069 南京三民路口 NanJing-SanMin Intersection
  25.05138,121.56659 南京公寓(捷運南京三民) Nanjing Apartment (MRT Nanjing Sanmin Sta.)
  25.05131,121.56894 南松山(南京) Nansongshan (Nanjing)
  25.05207,121.57029 南松山(塔悠) Nansongshan (Tayou)
  25.05515,121.56970 發電所(西松高中) Power Sta. (Xisong High School)
  25.05780,121.56921 新東里 Xindong Village
  25.05993,121.56781 民生國中 Minsheng Junior High School
  25.06237,121.56621 新益里 Xinyi Village
  25.06517,121.56565 莊敬里 Zhuangjing Village
  25.05217,121.52572 南京林森路口 Nanjing & Linsen Intersection
  25.05126,121.52202 中山市場 ZhongShan Market
  25.04648,121.51976 行政院~2 Executive Yuan
  25.03787,121.50690 小南門 Xiaonanmen
  25.02609,121.45466 名來新城(中正路) Minglai New Village(Zhongzheng Rd.)
  24.97287,121.45879 宏國德霖科技大學 Hungkuo Delin University of Technology
  24.97438,121.45872 清和里 Qinghe Village
  24.97769,121.45895 檳榔科 Binlangke
  24.97978,121.45903 清水派出所 Qingshui Police Substation
  24.98228,121.45913 清水 Qingshui
  24.98502,121.45896 臺灣新北地方法院(青雲) New Taipei District Court(Qingyun)
  24.98808,121.45984 土城看守所 Tucheng Detention Center
  24.98842,121.45749 廣福里 Chongqing & Zhongxiao Rd. Entrance
  24.98681,121.45440 廣福國小 Guangfu Elementary School
  24.98477,121.45183 裕民路口(學府路) Yumin Rd. Entrance(Xuefu Rd.)
  24.98307,121.45003 新北高工(學府) New Taipei Senior High School
  24.98188,121.45028 學士路口 Xueshi Rd. Entrance
  24.98166,121.45463 裕民路口(金城路) Yumin Rd. Entrance
  24.98304,121.45659 中正國中 Zhongzheng Junior High School
  24.98452,121.45935 臺灣新北地方法院(金城) Taiwan New Taipei District Court(Jincheng)
  24.98543,121.46251 清水國小 Qingshui Elementary School
  24.98661,121.46556 永豐路口 Yongfeng Rd. Entrance
  24.98839,121.46887 平和里 Pinghe Village
  24.98945,121.47086 變電所 Transformer Station
  24.99204,121.47733 駕訓中心 Drivers Training Center
  24.99424,121.47878 中和高中 Zhonghe High School
  24.99754,121.48543 中正路 Zhongzheng Rd.
  25.00080,121.48497 平河里 Pinghe Village
  25.00265,121.48479 中原里 Zhongyuan Village
  25.00491,121.48628 中山錦和路口 Zhongshan & Jinhe Intersection
  25.00455,121.49033 捷運橋和站 MRT Qiaohe Sta.
  25.00281,121.49209 中和保養廠 Zhonghe Maintenance Plant
  25.00216,121.49369 家美工業區 Jiamei industrial Area
  25.00232,121.49580 捷運中和站(中山路) MRT Zhonghe Sta. (Zhongshan Rd.)
  25.00039,121.49771 連城路口 Liancheng Rd. Entrance
  24.99857,121.49964 中和區公所(景平路) Zhonghe Dist. Office (Jingping Rd.)
  24.99531,121.50173 南華路口 Yuantong&Jingping Rd. Entrance
  24.99351,121.50425 捷運景安站(景平路) MRT Jingan Sta.(Jingping Rd.)
  24.99294,121.50927 中和教會 Zhonghe Church
  24.99428,121.51290 智光商職 Chih-Kuang Senior Commercial & Industrial Vocational High School
  24.99675,121.51506 中興二村 Zhongxing Village 2
  24.99850,121.51655 中興新村 Zhongxing New Village
  25.00075,121.51764 得和路口 Dehe Rd. Entrance
  25.00275,121.51740 永和國小 Yonghe Elementary School
  25.00646,121.51705 福和里 Fuhe Village
  25.00845,121.51682 大新街 Daxin St.
  25.01016,121.51550 正興里 Zhengxing Village
  25.01329,121.51537 捷運頂溪站 MRT Dingxi Sta.
  25.01604,121.51622 中正橋頭 Zhongzheng Bridge Stop
  25.02453,121.51671 重慶南路三段(中正橋) Chongqing S. Road Sec. 3 (Zhongzheng Bridge)
  25.02898,121.51548 寧波重慶路口 Ningpo and Chongqing Intersection
  25.03251,121.51399 中正二分局 Zhongzheng 2nd Police Dist.
  25.03751,121.51276 一女中(重慶) Taipei First Girls High School (Chongqing)
  25.04326,121.51156 博愛路 Boai Rd.
  25.04677,121.51129 臺北郵局 Taipei Post Office
  25.04498,121.52270 捷運善導寺站 MRT Shandao Temple Sta.
  25.04395,121.52710 華山文創園區 Huashan Cultural and Creative Industries Park
  25.04275,121.53127 忠孝國小 Zhongxiao Elementary School
  25.04211,121.53445 臺北科技大學(忠孝) Nat'l Taipei U. of Technology (Zhongxiao)
  25.04174,121.53895 正義郵局 Zhengyi Post Office
  25.04151,121.54108 懷生國中 Huaisheng Junior High School
  25.04154,121.54689 頂好市場 Dinghao Market
  25.04301,121.54917 捷運忠孝敦化站 MRT Zhongxiao Dunhua Sta.
  25.04576,121.54919 市民大道口 Civic Boulevard Entrance
  25.04895,121.54920 市立體育場 Municipal gymnasiumn
  25.05236,121.54905 臺北小巨蛋 Taipei Arena
  25.05668,121.54927 長庚醫院 Chang-Gung Memorial Hospital
  25.05803,121.55260 公教住宅 Civil Service Housing
  25.05831,121.55587 介壽國中 Jieshou Junior High School
  25.05856,121.55907 聯合二村 Lianhe Village 2
  25.05872,121.56104 民生社區活動中心 Minsheng Activity Center
  25.05910,121.56639 新東街口 Xindong St. Entrance
  25.06095,121.56886 塔悠路 Tayou Rd.
  25.06256,121.56858 撫遠抽水站 Fuyuan Pumping Sta.
  25.06509,121.56817 塔悠疏散門 Tayou Door
  25.05971,121.55020 富錦街口 Fujin St. Entrance
  25.06328,121.55196 松山機場 Songshan Airport
  25.05796,121.54890 民生敦化路口 Minsheng & Dunhua Intersection
  25.05458,121.54883 長春敦化路口 Changchun & Dunhua Roads
  25.04864,121.54874 八德敦化路口 Bade & Dunhua Intersection
  25.04527,121.54880 市民敦化路口 Civic Blvd. and Dunhua Intersection
  25.04147,121.54296 捷運忠孝復興站 MRT Zhongxiao Fuxing Sta.
  25.03631,121.50855 小南門(和平院區) Xiaonanmen (TCUH Heping Branch)
  25.03514,121.51195 捷運小南門站 MRT Xiaonanmen Sta.
  25.01160,121.51475 中興街口 Zhongxing St. Entrance
  25.01000,121.51557 豫溪街口(中正路) Yuxi St. Entrance(Zhongzheng Rd.)
  24.99291,121.51133 南勢角(景平路) Nanshijiao(Jingping Rd.)
  24.99898,121.48492 中正路~2 Zhongzheng Rd.
  24.99739,121.48494 心中市 Xinzhong Shi Community
  24.99121,121.47477 駕訓中心~2 Drivers Training Center
  25.03383,121.60977 中華科技大學(正門) China U. of Science & Technology (Main Entrance)
  25.03343,121.61135 中華科技大學 China U. of Science & Technology
  25.03330,121.61219 軍人公墓 Soldiers Public Cemetry
  25.03468,121.61460 凌雲站 Lingyun Stop
  25.03493,121.61615 九如里二 Jiuru Village 2
  25.03607,121.61692 凌雲五村 Lingyun Village 5
  25.03792,121.61696 九如里一 Jiuru Village 1
  25.04006,121.61749 胡適公園 Hushih Park
  25.04328,121.61652 中研院 Academia Sinica
  25.04490,121.61561 中研新村 Zhongyan New Village
  25.04733,121.61555 圓拱橋 Yuangong Bridge
  25.04908,121.61582 南港水廠 Nangang Water Plant
  25.05167,121.61595 誠正國中 Chengzheng Junior High School
  25.05502,121.61603 南港展覽館 TWTC Nangang Exhibition Hall
  25.05529,121.61363 南港 Nangang
  25.05495,121.61022 南港高工(南港路) Nangang Vocational High School (Nangang Rd.)
  25.05437,121.60691 南港行政中心(南港車站) Nangang Dist. Admin. Center(Nangang Rail Sta.)
  25.05374,121.60326 台肥新村 Taifei New Village
  25.05337,121.60069 南港路二段178巷口 Nangang Rd. Sec.2 Lane 178 Entrance
  25.05384,121.59843 東明里/臺北流行音樂中心 Dongming Village / Taipei Music Center
  25.05437,121.59592 土地公廟 Tudigong Temple
  25.05424,121.59233 玉成國小 Yucheng Elementary School
  25.05337,121.58985 西新里(新新公園) Xixin Village (Xinxin Park)
  25.05305,121.58750 南港路三段 Nangang Rd. Sec. 3
  25.05243,121.58463 松山磚廠 Songshan Brick Factory
  25.05087,121.58100 玉成里 Yucheng Village
  25.05007,121.57692 松山車站(八德) Songshan Rail Sta. (Bade)
  25.04999,121.57438 松山農會 Songshan Farmers Association
  25.04983,121.57134 饒河街觀光夜市(八德) Raohe St. Night Market
  25.04932,121.56843 八德基隆路口 Bade and Keelung Intersection
  25.04909,121.56681 新聚里 Xinju Village
  25.04881,121.56373 八德東寧路口 Bade and Dongning Intersection
  25.04842,121.56005 臺北市區監理所 Taipei City Motor Vehicles Office
  25.04811,121.55674 光復路口 Guangfu Rd. Entrance
  25.04812,121.55362 美仁里 Meiren Village
  25.04822,121.55064 臺視 TTV Enterprise Co.
  25.04822,121.54580 臺安醫院 Adventist Hospital
  25.04834,121.54282 長安復興路口 Changan and Fuxing Intersection
  25.04838,121.54094 長安龍江路口 Changan and Longjiang Intersection
  25.04844,121.53780 中山女高 Zhongshan Girls High School
  25.04707,121.53638 建國啤酒廠 Jianguo Brewery
  25.04412,121.53182 臺北科技大學 National Taipei U. of Technology
  25.03063,121.50413 廈安里 Shaan Village
  25.02849,121.50544 南機場公寓 Nanjichang Apartment
  25.02729,121.50655 中華南海路口 Zhonghua and Nanhai Intersection
  25.02569,121.50835 國興路口 Guoxing Rd. Entrance
  25.02495,121.50754 青年公園(國興) Youth Park (Guoxing)
  25.02603,121.50598 青年公園(青年) Youth Park (Qingnian)
  25.02547,121.50442 青年社區 Qingnian Community
  25.02480,121.50318 中正新城 Zhongzheng New Village
  25.02249,121.50252 青年路 Qingnian Rd.
  25.02212,121.50209 青年路派出所 Qingnian Rd. Police Substation
  25.02149,121.50066 光仁國小 Guangren Elementary School
  25.03183,121.50062 莒光路口 Juguang Rd. Entrance
  25.03397,121.50113 萬華車站 Wanhua Station
  25.03631,121.50146 龍山寺(康定) Longshan Temple (Kangding)
  25.03968,121.50198 祖師廟(康定) Zushi Temple (Kangding)
  25.03997,121.50249 祖師廟(貴陽) Zushi Temple (GuiYang)
  25.03945,121.50582 貴陽街 Guiyang St.
  25.04612,121.53745 進安公園 Jingan Park
  25.04671,121.54083 中影八德大樓 Central Pictures Bade Bldg.
  25.04721,121.54312 中崙 Zhonglun
  25.03742,121.62437 舊莊二站 Jiuzhang Stop 2
  25.03809,121.62277 舊莊 Jiuzhuang
  25.03968,121.62063 舊莊國小 Jiuzhuang Elementary School
  25.04104,121.61871 舊莊一站 Jiuzhuang 1st. Stop
  25.05299,121.59511 南港高中 Nangang High School
  25.05025,121.59350 捷運昆陽站 MRT Kunyang
  25.04973,121.59087 陸軍後勤指揮部 Army Logistics Command
  25.04898,121.58786 國華新村 Guohua New Village
  25.04752,121.58423 聯合醫院忠孝院區 TCUH, Zhongxiao Branch
  25.04534,121.58183 捷運後山埤站(永吉) MRT Houshanpi Sta. (Yongji)
  25.04562,121.57660 永吉松山路口 Yongji and Songshan Intersection
  25.04558,121.57397 國民住宅 Public Housing
  25.04501,121.56958 松隆路口 Songlong Rd.
  25.04366,121.56753 松山高中(松隆) Songshan High School (Songlong)
  25.04128,121.56244 聯合報 United Daily News
  25.04134,121.55917 捷運國父紀念館站(忠孝) MRT Sun Yat-sen Memorial Hall Sta. (Zhongxiao)
  25.04148,121.55585 交通部觀光署 Tourism Administration, MOTC
  25.04141,121.55345 阿波羅大廈 Apollo Building
  25.04156,121.55028 捷運忠孝敦化站~2 MRT Zhongxiao Dunhua Sta.
  25.02459,121.50881 國興路口一 Guoxing Rd. Entrance 1
  25.04552,121.57170 興雅國小 Xingya Elementary School
  25.04537,121.57830 永吉松山路口~2 Yongji and Songshan Intersection
  25.04823,121.58574 聯合醫院忠孝院區~2 TCUH, Zhongxiao Branch
  25.03236,121.48892 華江站 Huajiang Stop
  25.03152,121.49028 人壽一村 Renshou Village 1
  25.03192,121.49133 北市大附中 UTHS
  25.03406,121.49318 華江派出所 Huajiang Police Station
  25.03616,121.49504 龍山國小 Longshan Elementary School
  25.03852,121.49799 萬華分局 Wanhua Police Sta.
  25.03841,121.50096 桂林路 Guilin Rd.
  25.03871,121.50402 昆明活動中心 Kunming Activity Center
  25.04154,121.50513 內江街 Neijiang St.
  25.04202,121.50744 西門市場(漢中) Ximen Market (Hanzhong)
  25.04149,121.50983 寶慶路 Baoqing Rd.
  25.04196,121.51851 臺大醫院 NTU Hospital
  25.03643,121.51673 捷運中正紀念堂站(中山) MRT Chiang Kai-shek Memorial Hall Sta. (Zhongshan )
  25.03372,121.51731 捷運中正紀念堂站(勞保局) MRT Chiang Kai-shek Memorial Hall Sta. (Bureau of Labor Insurance)
  25.02983,121.51570 自來水西分處(寧波) Taipei Water Dept. West District Business Office (Ningbo)
  25.02999,121.51804 聯合醫院婦幼院區一 TCUH Branch of Women and Children 1
  25.02736,121.52032 南昌家具街 Nanchang Rd. Furniture Market
  25.02698,121.52388 捷運古亭站(和平) MRT Guting Sta. (Heping)
  25.02662,121.52779 師大 National Taiwan Normal U.
  25.02649,121.53001 師大綜合大樓 NTNU Union Building 1
  25.02623,121.53285 溫州街口 Wenzhou St. Entrance
  25.02583,121.53628 大安森林公園 Daan Park
  25.02547,121.53882 龍門國中(和平) Longmen Jr. High School (Heping)
  25.02501,121.54231 復興南路口 Fuxing S. Rd. Entrance
  25.02472,121.54508 國立臺北教育大學 National Taipei University of Education
  25.02461,121.54753 臥龍街 Wolong St.
  25.02445,121.55111 和平安和路口 Heping and Anhe intersection
  25.02308,121.55388 捷運六張犁站(和平) MRT Liuzhangli Sta. (Heping)
  25.02108,121.55604 富陽街口 Fuyang St. Entrance
  25.01937,121.55788 黎忠市場 Lizhong Market
  25.01825,121.55853 捷運麟光站 MRT Linguang Sta.
  25.02532,121.54065 國北教大實小 NTUEEES
  25.02922,121.52096 羅斯福潮州街口 Roosevelt and Chaozhou Intersection
  25.03225,121.51881 捷運中正紀念堂站(羅斯福) MRT Chiang Kai-Shek Memorial Hall (Roosevelt)
  25.03683,121.51514 一女中(公園) Taipei First Girls High School (Gongyuan)
  25.04193,121.51635 捷運台大醫院站 MRT NTU Hospital Station
  25.04418,121.51506 博物館(館前) Taiwan Museum (Guanqian)
  25.04603,121.51388 臺北車站(開封) Taipei Main Sta. (Kaifeng)
  25.04441,121.51311 重慶南路一段 Chongqing S. Road Sec. 1
  25.04237,121.51254 二二八和平公園 2/28 Peace Park
  25.04227,121.51021 衡陽路 Hengyang Rd.
  25.04269,121.50665 西門市場(成都) Ximen Market (Chengdu)
  25.03991,121.50604 西寧南路 Xining S. Rd.
  25.03810,121.50430 桂林昆明街口 Guilin and Kunming Intersection
  25.03417,121.49011 力霸社區 Liba Community
  25.08495,121.52503 捷運劍潭站(北藝中心) MRT Jiantan Sta. (Taipei Performing Arts Center)
  25.08744,121.52602 陽明戲院 Yangming Theater
  25.09085,121.52684 小北街 Xiaobei St.
  25.09286,121.52567 士林區農會 Shilin Farmers Assn.
  25.09554,121.52683 捷運士林站(中正) MRT Shilin Sta. (Zhongzheng)
  25.09602,121.52938 福林國小 Fulin Elementary School
  25.09641,121.53142 士林官邸(中正) Chiang Kai-Shek Shilin Residence (Zhongzheng)
  25.09752,121.53376 泰北中學 Taibei High School
  25.09789,121.53808 雙溪公園 Shuangxi Park
  25.09741,121.54001 梅林新村 Meilin Xincun
  25.09727,121.54160 東吳大學(錢穆故居) Soochow U. (Chien Mu House)
  25.09830,121.54711 外雙溪(至善) Waishuangxi
  25.10004,121.54987 故宮博物院 National Palace Museum
  25.10154,121.55232 衛理女中(原住民文化主題公園) Wesley Girls High School
  25.10390,121.55559 至善國中 ChinShan Junior High School
  25.10538,121.55728 雙溪別墅 Shuangxi Bieshu
  25.10721,121.55744 劍南橋 Jiannan Bridge
  25.10923,121.55718 大經橋 Dajing Bridge
  25.11153,121.55810 外雙溪橋 Waishuangxi Bridge
  25.11218,121.56186 內雙溪橋 Neishuangxi Bridge
  25.11251,121.56340 嶺腳 Lingjiao
  25.11299,121.56496 沙崙一 Shalun One
  25.11351,121.56682 沙崙 Shalun
  25.11457,121.56976 雙溪淨水場 Shuangxi Water Treatment Plant
  25.11502,121.57179 至善路三段 Zhishan Rd. Sec. 3
  25.11620,121.57387 碧溪橋 Bixi Bridge
  25.11830,121.57545 礁坑 Jiaokeng
  25.11955,121.57850 礁坑橋(普宜苑) Jiaokeng Bridge (Puyiyuan)
  25.11975,121.58039 溪山國小 Xishan Elementary School
  25.11994,121.58134 大豐 Dafeng
  25.11921,121.58291 楓林橋 Fenglin Bridge
  25.11970,121.58460 溪山派出所 Xishan Police Substation
  25.12147,121.58561 簡厝 Jiancuo
  25.12284,121.58694 妙法寺 Miaofa Temple
  25.12494,121.58768 聖人橋 Shenren Bridge
  25.12580,121.58774 聖人瀑布 Shengren Waterfall
  25.12814,121.58682 平頂古圳步道口 Pingdingguchaun Hiking Trail Entrance
  25.09807,121.54593 故宮路口 Gugong Rd. Entrance
  25.09726,121.54377 中影文化城 CMPC Movie City
  25.09406,121.52479 士林國小 Shilin Elementary School
  25.08535,121.52533 捷運劍潭站(中山) MRT Jiantan Sta. (Zhongshan)
  25.06072,121.59984 威剛科技總部大樓 ADATA Technology Headquarters Building
  25.06113,121.59668 長壽抽水站 Changshou Pumping Station
  25.06227,121.59313 石潭公園 Shitan Park
  25.05554,121.59410 南港分局(向陽) Nangang Police Dist. (Xiangyang)
  25.04636,121.58335 合心廣場 Hexing Circle
  25.04268,121.58362 協和祐德高中 Xiehe Youde High School
  25.04153,121.58510 玉成公園(中坡) Yucheng Park
  25.03783,121.58336 捷運廣慈/奉天宮站(福德) MRT Guangci/Fengtian Temple Sta.(Fude)
  25.03696,121.58105 信義行政中心(松友新村) Xinyi Dist. Admin.Center (Songyou New Village)
  25.03630,121.57874 松山商職(福德) Songshan High School of Commerce and Home Economics (Fude)
  25.03555,121.57704 國業里 GuoYe Li
  25.03395,121.57503 國稅局宿舍 Dormitory of National Tax Administration of Taipei
  25.03283,121.56952 捷運象山站 MRT Xiangshan Sta.
  25.03284,121.56690 信義松仁路口(信義) Xinyi and Songren Intersection (Xinyi)
  25.03303,121.56455 捷運台北101/世貿站(信義) MRT Taipei 101 / World Trade Center Sta. (XinYi)
  25.03310,121.55750 信義光復路口 Xinyi & Guangfu Intersection
  25.03314,121.55431 信義通化街口 Xinyi & Tonghua Roads
  25.03322,121.55285 捷運信義安和站(信義) MRT XinYi-AnHe Sta. (Xinyi)
  25.03333,121.54883 信義敦化路口 XinYi & Dunhua Intersection
  25.03335,121.54590 信義大安路口 XinYi & Daan Intersection
  25.03339,121.54355 捷運大安站(信義) MRT Daan Sta. (Xinyi)
  25.03338,121.54228 師大附中 HSNU
  25.03349,121.53876 信義建國路口 XinYi & JianGuo Intersection
  25.03356,121.53574 捷運大安森林公園站 MRT Daan Park Sta.
  25.03361,121.53277 信義新生路口 Xinyi & Xinsheng Intersection
  25.03373,121.53039 信義永康街口 XinYi-YongKang Intersection
  25.03414,121.52729 捷運東門站 MRT Dongmen Sta.
  25.03547,121.52435 信義杭州路口 Xinyi & Hangzhou Intersection
  25.03729,121.52068 中正紀念堂 C.K.S. Memorial Hall
  25.04484,121.51770 臺北車站(青島) Taipei Main Sta. (Qingdao)
  25.03373,121.52973 信義永康街口(捷運東門站) Xinyi & Yongkang Intersection (MRT Dongmen Sta.)
  25.03318,121.55123 捷運信義安和站(信義)~2 MRT XinYi-AnHe Sta. (Xinyi)
  25.03597,121.57777 松山商職(信義) Songshan High School of Commerce and Home Economics (Xinyi)
  25.04019,121.58483 中行里 Zhongxing Village
  25.04445,121.58222 捷運後山埤站(忠孝) MRT Houshanpi Sta.(Zhongxiao)
  25.06257,121.59479 潭美綠地 Tanmei Green
  25.03246,121.57457 松德站 Songde Stop
  25.03102,121.56829 松平路口 Songping Rd. Entrance
  25.02881,121.56831 信義國中(松仁) Xinyi Junior High School (Songren)
  25.02448,121.56959 松仁路 Songren Rd.
  25.02623,121.56863 吳興國小(松仁) Wuxing Elementary School (Songren)
  25.02750,121.56547 信義國中(莊敬) Xinyi Junior High School (Zhuangjing)
  25.02826,121.56338 臺北醫學大學 Taipei Medical U.
  25.02938,121.56240 景新里 Jingxin Village
  25.03142,121.56130 世貿中心(莊敬) World Trade Center (Zhuangjing)
  25.04655,121.51316 臺北車站(重慶) Taipei Main Station (Chongqing)
  25.04161,121.52221 開南中學 Taipei Kainan High School
  25.03939,121.52160 仁愛林森路口 Renai and Linsen Intersection
  25.02672,121.56812 吳興國小(莊敬) Wuxing Elementary School (Zhuangjing)
  25.01570,121.56095 麟光站 Linguang
  25.02348,121.55552 信安街 Xinan St.
  25.02509,121.55629 黎順里 Lishun Village
  25.02600,121.55838 景勤2號公園(67巷) Jingqin No.2 Park (Lane 67)
  25.02544,121.56025 克勤新村 Keqin New Village
  25.02433,121.56064 黎雙公園 Lishuang Park
  25.02311,121.56174 玄覺寺 Xuanjue Temple
  25.02237,121.56317 綠光101 Luguang 101
  25.02332,121.56317 廣安宮 Guangan Shrine
  25.02449,121.56361 松山寺 Songshan Temple
  25.02658,121.56411 吳興街派出所 Wuxing St. Police Substation
  25.02900,121.56476 災害應變中心 Emergency Operations Center
  25.03083,121.56529 世貿新城 World Trade New Village
  25.03445,121.56545 101國際購物中心 Taipei 101
  25.03684,121.56546 市政府(松智) Taipei City Hall (Songzhi)
  25.04099,121.56525 捷運市政府站 MRT Taipei City Hall Sta.
  25.03948,121.56834 消防局(松仁) City Fire Department (Songren)
  25.02693,121.56374 臺北醫學大學附設醫院 Taipei Medical U. Hospital
  25.02589,121.55713 嘉興里 Jiaxing Village
  25.01213,121.56844 清水祖師廟 Qingshui Zushi Temple
  25.01223,121.56496 黎安里 Lian Village
  25.01412,121.56238 大我新舍 Dawoxinshe
  25.02643,121.55755 景勤2號公園(信安) Jingqin No.2 Park (Xinan)
  25.02717,121.55983 六張犁社宅 Liuzhangli Social Housing
  25.10199,121.54907 故宮博物院(正館) National Palace Museum (I)
  25.09469,121.52312 士林國中 Shilin Jr. High School
  25.09549,121.51822 天文科學館 Taipei Astronomical Museum
  25.09535,121.51742 國立科教館 National Taiwan Science Education Center
  25.09415,121.51711 士林高商 Shilin High School of Commerce
  25.09214,121.51789 陽明高中 Yangming High School
  25.09524,121.51460 士林監理站 Shilin Motor Vehicles Office
  25.09621,121.51523 兒童新樂園 Taipei Children's Amusement Park
  25.09288,121.51929 士林區行政中心(中正) Shilin Admin. Center
  25.09264,121.52041 士林區行政中心(基河) Shilin Admin. Center
  25.09062,121.52209 公教住宅~2 Civil Service Housing
  25.08800,121.52382 士林市場(銘傳會館) Shilin Market (Ming Chuan Hostel)
  25.07373,121.54378 大佳河濱公園 Dajia Riverside Park
  25.07379,121.53970 八號水門 Watergate No. 8
  25.07182,121.53205 新生公園(林安泰) Xinsheng Park (Lin An-tai Historic House)
  25.07103,121.53284 新生公園(松江) Xinsheng Park (Songjiang)
  25.06838,121.53123 新生公園 Xinsheng Park
  25.06714,121.53043 吉林路底 Jilin Rd. End
  25.06490,121.53036 新福里 Xinfu Village
  25.06333,121.53034 新壽公園 Xinshou Park
  25.06053,121.53026 錦州街口 Jinzhou St. Entrance
  25.05838,121.53019 民生東路口 Minsheng E. Rd. Entrance
  25.05634,121.53005 台北銀行 Taipei Bank
  25.05352,121.53009 吉林國小 Jilin Elementary School
  25.05134,121.52993 長安國小(吉林) Changan Elementary School (Jilin)
  25.04821,121.52873 正守公園 Zhengshou Park
  25.04887,121.52576 長安林森路口 Changan and Linsen Intersection
  25.04802,121.52318 市民林森路口 Civic Blvd. and Linsen Intersection
  25.04866,121.51742 臺北車站(鄭州) Taipei Main Sta. (Zhengzhou)
  25.05126,121.50840 聯合醫院中興院區(西寧) TCUH Zhongxin Branch (Xining)
  25.05188,121.51256 延平一站(長安) Yanping Stop 1
  25.05036,121.51892 當代藝術館 Museum of Contemporary Art Taipei
  25.04958,121.52249 長安東路一段 Changan E. Rd. Sec. 1
  25.04949,121.53007 長安國小(吉林)~2 Changan Elementary School (Jilin)
  25.05113,121.53016 南京東路口 Nanjing E. Rd. Entrance
  25.06840,121.52910 新生公園~2 Xinsheng Park
  25.06871,121.52797 新生民族路口 Xinsheng and Minzu Intersection
  25.07095,121.52923 林安泰古厝 Lin An-tai Historic House
  25.07363,121.54025 九號水門 Watergate No. 9
  25.08820,121.48679 家樂福 Carrefour
  25.08673,121.48844 分子尾 Fenziwei
  25.08338,121.48748 碧華寺 Bihua Temple
  25.08218,121.48718 慈福派出所 Cifu Police Station
  25.08113,121.48422 美美新村 Meimei New Village
  25.07965,121.48132 徐匯中學 St. Ignatius High School
  25.07873,121.48296 幸福市場 Xingfu Market
  25.07796,121.48447 建和新村 Jianhe New Village
  25.07690,121.48613 捷運三和國中站 MRT Sanhe Juior High School Sta.
  25.07472,121.48727 格致中學(自強路) Ger-Jyh Senior High School
  25.07239,121.48694 永德里 Yongde Village
  25.07206,121.48905 厚德國小 Houde Elementary School
  25.07178,121.49195 忠孝路口 Zhongxiao Rd. Entrance
  25.07148,121.49361 介壽廣場 Jieshou Square
  25.07023,121.49511 龍門路口 Longmen Rd. Entrance
  25.06882,121.49596 三安里 Sanan Village
  25.06705,121.49646 長壽西街口 Changshou W. St. Entrance
  25.06552,121.49694 長元西街口 Changyuan W.St. Entrance
  25.06322,121.49755 正義重新路口 Zhengyi&Chongxin Intersection
  25.06193,121.49678 天台廣場 Tiantai Square
  25.06145,121.49459 大同路口 Datong Rd. Entrance
  25.05945,121.49410 中正南路 Zhongzheng S. Rd.
  25.05700,121.49405 重安街口(中正南路) Chongan. St. Entrance(Zhongzheng S. Rd.)
  25.04292,121.52269 成功中學(林森) Chenggong High School (Linsen)
  25.04329,121.51946 立法院 Legislative Yuan
  25.04729,121.51402 臺北車站(忠孝)~2 Taipei Main Sta. (Zhongxiao)
  25.07594,121.48798 三和國中 Sanhe Junior High School
  25.08510,121.48848 慈化公園 Cihua Park
