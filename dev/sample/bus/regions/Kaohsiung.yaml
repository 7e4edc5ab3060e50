operators:
  10360:
    name: 港都客運 | Great-City-Life Bus Co., Ltd.
  20090:
    name: 皇冠大車隊 | Crown Taxi(Shuttle Taxi)

routes:
  - id: 36
    name: 36
    operators: [10360]
    patterns:
      - id: 36
        direction: 0
        stops: |
          前鎮站 輕軌夢時代站(統一時代百貨) 台糖物流 輕軌經貿園區站 正勤路 正勤社區 中華復興路口
          獅甲國小 22.6048,120.3088 勞工公園(民權二路) 藝術公園 鄭和南路口 民裕街口 復興國小
          一德路 台鋁新村 復興三路 愛群國小 三多三路口 興中路口 市政大樓(復興二路)
          青年路口(復興二路) 高雄高商(復興二路) 五福路口(復興二路) 民生路口 中正路口(復興一路)
          復興一路 鐵路新村 建國忠孝路口 建國林森路口 高雄車站(建國路)
      - id: 36
        direction: 1
        stops: |
          高雄車站(建國路) 高雄中學 自立路口 七賢二路 中山一路口 七賢國小 中正路口(復興一路)
          民生路口 五福路口(復興二路) 高雄高商(復興二路) 青年路口(復興二路) 市政大樓(復興二路)
          興中路口 三多三路口 愛群國小 復興三路 台鋁新村 一德路 復興國小 民裕街口 鄭和南路口
          藝術公園 勞工公園(民權二路) 22.605,120.3089 獅甲國小 中華復興路口 正勤社區 正勤路
          輕軌經貿園區站 台糖物流 輕軌夢時代站(統一時代百貨) 前鎮站

  - id: 15181
    name: 紅28 | Red28
    operators: [20090]
    patterns:
      - id: 15181
        direction: 0
        stops: |
          客家文物館 愛河之心 同盟路口 捷運後驛站 察哈爾二街(捷運後驛站) 三民區公所 精華公園
          哈爾濱街口 高雄車站(九如路) 22.6411,120.3049 三民國中 高醫(十全路) 愛國國小 正興國中
          科工館(覺民路) 覺民路 覺民路口(大昌二路) 大昌二路口 義德路口(義華路) 陽明國中
          陽明圖書分館 陽明路 陽明路口 東光國小 汾陽路口
      - id: 15181
        direction: 1
        stops: |
          汾陽路口 菁華幼兒園 芳城市餐廳 正德佛堂 耶穌聖名堂 大華里(澄清路) 澄清澄和路口 澄清路
          義華路 陽明國中 義德路口(義華路) 大昌二路口 覺民路口(大昌二路) 覺民路 科工館(覺民路)
          正興國中 愛國國小 高醫(十全路) 三民國中 22.6455,120.303 高雄車站(九如路) 哈爾濱街口
          精華公園 熱河二街口 三民區公所 察哈爾二街(捷運後驛站) 捷運後驛站 22.652,120.3037
          愛河之心 客家文物館

places: |
  22.59138,120.30534 前鎮站 Cianjhen Station
  22.59517,120.30503 輕軌夢時代站(統一時代百貨) LRT Dream Mall Station(Uni-Ustyle Department Store)
  22.59815,120.30384 台糖物流 Taiwan Sugar Logistics Park
  22.60095,120.30279 輕軌經貿園區站 LRT Commerce and Trade Park
  22.60214,120.30349 正勤路 Jhengcin Rd.
  22.60276,120.30541 正勤社區 Jhengcin Community
  22.60596,120.30483 中華復興路口 Jhonghua Fusing Rd. Intersection
  22.60702,120.30649 獅甲國小 Shihjia Elementary School
  22.60619,120.31018 勞工公園(民權二路) Labor Park(Mincyuan 2nd Rd.,)
  22.60524,120.31326 藝術公園 Ark Park
  22.60530,120.31561 鄭和南路口 Jhenghe S. Rd. Intersection
  22.60656,120.31466 民裕街口 Minyu St. Intersection
  22.60802,120.31178 復興國小 Fuh-Hsing Primary School
  22.60784,120.31043 一德路 Yide Rd.
  22.61058,120.31029 台鋁新村 Tailyu New Village
  22.61218,120.31115 復興三路 Fusing 3rd Rd.
  22.61427,120.31172 愛群國小 Aicyun Primary School
  22.61569,120.31183 三多三路口 Sanduo 3rd Rd. Intersection
  22.61766,120.31128 興中路口 Singjhong Rd. Intersection
  22.62026,120.31032 市政大樓(復興二路) Kaohsiung City Hall(Fusing 2nd Rd.)
  22.62324,120.30909 青年路口(復興二路) Cingnian Rd. Intersection(Fusing 2nd Rd.)
  22.62437,120.30870 高雄高商(復興二路) Kaohsiung Vocational High School of Commerce(Fusing 2nd Rd.)
  22.62613,120.30800 五福路口(復興二路) Wufu Rd. Intersection(Fusing 2nd Rd.)
  22.62894,120.30797 民生路口 Minsheng Rd. Intersection
  22.63170,120.30827 中正路口(復興一路) Jhongjheng Rd. Intersection(Fusing 1st Rd.)
  22.63600,120.30858 復興一路 Fusing 1st Rd.
  22.63760,120.30839 鐵路新村 Railroad New Village
  22.63757,120.30627 建國忠孝路口 Jianguo Jhongsiao Intersection
  22.63766,120.30436 建國林森路口 Jianguo Linsen Intersection
  22.63787,120.30117 高雄車站(建國路) Kaohsiung Main Station(Jianguo Rd.)
  22.63796,120.29736 高雄中學 Kaohsiung Senior High School
  22.63396,120.29851 自立路口 Zihli Rd. Intersection
  22.63466,120.30068 七賢二路 Cisian 2nd Rd.
  22.63442,120.30351 中山一路口 Jhongshan 1st Rd. Intersection
  22.63416,120.30710 七賢國小 Cisian Elementary School
  22.65083,120.29594 客家文物館 Meinong Hakka Cultural Museum
  22.65106,120.30017 愛河之心 Heart of Love River
  22.65058,120.30336 同盟路口 Tongmeng Rd. Intersection
  22.64820,120.30335 捷運後驛站 MRT Houyi Station
  22.64771,120.30174 察哈爾二街(捷運後驛站) Chahaer 2nd St. (MRT Houyi Station)
  22.64681,120.29990 三民區公所 Sanmin District Office
  22.64241,120.29951 精華公園 Jinghua Park
  22.64145,120.29981 哈爾濱街口 Haerbin St. Intersection
  22.64126,120.30213 高雄車站(九如路) Kaohsiung Main Station(Jiouru Rd.)
  22.64522,120.30634 三民國中 San Min Junior High School
  22.64498,120.30985 高醫(十全路) Kaohsiung Medical University Chung-Ho Memorial Hospital(Shihcyuan Rd.)
  22.64469,120.31327 愛國國小 Aiguo Elementary School
  22.64388,120.31963 正興國中 Jhengsing Junior High School
  22.64159,120.32382 科工館(覺民路) National Science and Technology Museum (Jyuemin Rd.)
  22.64072,120.33094 覺民路 Jyuemin Rd.
  22.64169,120.33217 覺民路口(大昌二路) Jyuemin Rd. Intersection (Dachang 2nd Rd.)
  22.64351,120.33264 大昌二路口 Dachang 2nd Rd. Intersection
  22.64354,120.33598 義德路口(義華路) Yide Rd. Intersection (Yihua Rd.)
  22.64295,120.33982 陽明國中 Yangming Junior High School
  22.64325,120.34218 陽明圖書分館 Yangming Library
  22.64521,120.34265 陽明路 Yangming Rd.
  22.64679,120.34121 陽明路口 Yangming Rd. Intersection
  22.64785,120.33941 東光國小 Dongguan Elementary School
  22.64923,120.33798 汾陽路口 Fenyang Rd. Intersection
  22.65105,120.33960 菁華幼兒園 Jinghua Kindergarten
  22.65197,120.34062 芳城市餐廳 Fangchengshih Restaurant
  22.65048,120.34274 正德佛堂 Jhengde Buddha Hall
  22.64895,120.34493 耶穌聖名堂 Jesus Holy Name Church
  22.64683,120.34683 大華里(澄清路) Dahua Village(Chengcing Rd.)
  22.64390,120.34615 澄清澄和路口 ChengChing & ChengHe Road Junction
  22.64240,120.34579 澄清路 Chengcing Rd.
  22.64250,120.34282 義華路 Yihua Rd.
  22.64371,120.29966 熱河二街口 Rehe 2nd St. Intersection
