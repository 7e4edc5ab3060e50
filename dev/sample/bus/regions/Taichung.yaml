operators:
  8:
    name: 和欣客運 | Ho-Hsin Bus Co., Ltd.
  1:
    name: 台中客運 | Taichung Bus Co., Ltd.
  3:
    name: 統聯客運 | United Highway Bus Co., Ltd.
  4:
    name: 巨業交通 | Geya Bus Co., Ltd.

routes:
  - id: 160
    name: 160
    from: 高鐵臺中站 | HSR TaiChung Station
    to: 文修停車場 | Wenxiu Parking Lot
    operators: [8]
    trips: { daily: 06:00-22:00/20 }
    patterns:
      - id: 160
        direction: 0
        stops: |
          高鐵臺中站(第12月台) 環中向上路口(哈魚碼頭) 向上永春東七路口 24.1468,120.6408
          林新醫院(惠中路) 24.1513,120.6353 黎明新村(黎明路) 24.1612,120.6338 朝馬轉運站(朝富路)
          河南青海路口 24.1741,120.648 逢甲大學(福星路) 僑光科技大學 24.1873,120.6414 文修停車場
      - id: 160
        direction: 1
        stops: |
          集福堂 24.1823,120.6389 24.1871,120.6405 僑光科技大學 逢甲大學(福星路)
          24.1741,120.6479 河南青海路口 秋紅谷(市政北七路) 24.1616,120.6337 黎明新村(黎明路)
          24.1512,120.6353 24.1512,120.6406 林新醫院(惠中路) 24.1469,120.6406 向上永春東七路口
          環中向上路口(哈魚碼頭) 高鐵臺中站(第12月台)

  - id: 300
    name: 300
    from: 靜宜大學 | Providence University
    to: 臺中車站 | Taichung Station
    operators: [1, 3, 4]
    headways: trunk
    patterns:
      - id: 300
        direction: 0
        stops: |
          靜宜大學(專用道) 晉江寮(專用道) 弘光科技大學(專用道) 正英路(專用道) 24.19,120.58
          坪頂(專用道) 東海別墅(專用道) 榮總/東海大學(專用道) 玉門路(專用道) 澄清醫院(專用道)
          中港新城(專用道) 福安(專用道) 秋紅谷(專用道) 新光/遠百(專用道) 市政府(專用道)
          頂何厝(專用道) 忠明國小(專用道) 科博館(專用道) 中正國小(專用道) 茄苳腳(專用道)
          臺灣大道原子街口 臺灣大道中華路口 仁愛醫院 第二市場(臺灣大道) 彰化銀行(臺灣大道)
          第一廣場 臺中車站(A月台)
      - id: 300
        direction: 1
        stops: |
          臺中車站(A月台) 24.1401,120.6878 24.1401,120.686 24.1432,120.6859 24.1401,120.6822
          第二市場(臺灣大道) 仁愛醫院 臺灣大道中華路口 臺灣大道原子街口 茄苳腳(專用道)
          中正國小(專用道) 科博館(專用道) 忠明國小(專用道) 頂何厝(專用道) 市政府(專用道)
          新光/遠百(專用道) 秋紅谷(專用道) 福安(專用道) 中港新城(專用道) 澄清醫院(專用道)
          玉門路(專用道) 榮總/東海大學(專用道) 東海別墅(專用道) 坪頂(專用道) 24.19,120.58
          正英路(專用道) 弘光科技大學(專用道) 晉江寮(專用道) 靜宜大學(專用道)

places: |
  24.11117,120.61590 高鐵臺中站(第12月台) HSR Taichung Station(Platform 12)
  24.14395,120.62327 環中向上路口(哈魚碼頭) Huanzhong-Xiangshang Intersection(Hayu Pier)
  24.14627,120.63472 向上永春東七路口 Xiangshang-Yongchun E. 7th Intersection
  24.14967,120.64068 林新醫院(惠中路) Lin Shin Hospital(Huizhong Road)
  24.15472,120.63464 黎明新村(黎明路) Liming Community(Liming Road)
  24.16717,120.63800 朝馬轉運站(朝富路) Chaoma Transfer Station(Chaofu Road)
  24.17062,120.64353 河南青海路口 Henan-Qinghai Intersection
  24.17931,120.64505 逢甲大學(福星路) Feng Chia University(Fuxing Road)
  24.18676,120.64434 僑光科技大學 Overseas Chinese University
  24.18504,120.64167 文修停車場 Wenxiu Parking Lot
  24.18229,120.64167 集福堂 Jifutang
  24.16657,120.63846 秋紅谷(市政北七路) Maple Garden(Shihjheng N. 7th Intersection)
  24.22561,120.57687 靜宜大學(專用道) Providence University(Dedicated Road)
  24.22148,120.57942 晉江寮(專用道) Jinjiangliao(Dedicated Road)
  24.21718,120.58042 弘光科技大學(專用道) Hungkuang University (Dedicated Road)
  24.20958,120.58134 正英路(專用道) Zhengying Road(Dedicated Road)
  24.18609,120.58577 坪頂(專用道) Pingding(Dedicated Road)
  24.18283,120.59352 東海別墅(專用道) Donghai Villa(Dedicated Road)
  24.18291,120.60330 榮總/東海大學(專用道) Taichung Veterans General Hospital/Tunghai Uni.(Dedicated Road)
  24.18448,120.60989 玉門路(專用道) Yumen Road(Dedicated Road)
  24.18239,120.61669 澄清醫院(專用道) Cheng Ching Hospital(Dedicated Road)
  24.18091,120.61969 中港新城(專用道) Zhonggang Community(Dedicated Road)
  24.17894,120.62370 福安(專用道) Fu-an(Dedicated Road)
  24.16898,120.63931 秋紅谷(專用道) Maple Garden(Dedicated Road)
  24.16593,120.64363 新光/遠百(專用道) Shin Kong Mitsukoshi/Top City Dept. Store(Dedicated Road)
  24.16289,120.64915 市政府(專用道) Taichung City Hall(Dedicated Road)
  24.15914,120.65597 頂何厝(專用道) Dinghecuo(Dedicated Road)
  24.15737,120.65921 忠明國小(專用道) Chungming Elementary School(Dedicated Road)
  24.15537,120.66280 科博館(專用道) National Museum of Natural Science(Dedicated Road)
  24.15258,120.66773 中正國小(專用道) Chung-Cheng Elementary School(Dedicated Road)
  24.14955,120.67133 茄苳腳(專用道) Qiedongjiao(Dedicated Road)
  24.14647,120.67485 臺灣大道原子街口 Taiwan Boulevard-Yuanzi Intersection
  24.14472,120.67689 臺灣大道中華路口 Taiwan Boulevard-Zhonghua Intersection
  24.14363,120.67812 仁愛醫院 Ren-Ai Hospital
  24.14193,120.68008 第二市場(臺灣大道) 2nd Market(Taiwan Boulevard)
  24.13986,120.68230 彰化銀行(臺灣大道) Chang Hwa Bank(Taiwan Boulevard)
  24.13880,120.68353 第一廣場 First Square
  24.13775,120.68646 臺中車站(A月台) Taichung Station(Platform A)
